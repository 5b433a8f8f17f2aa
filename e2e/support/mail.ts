import { expect } from '@playwright/test';

import { getServerUrls } from './serverUrls';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Returns the mails sent to `address`, oldest first. All tests share the server's mailbox. */
export async function listMails(address: string): Promise<Mail[]> {
  const response = await fetch(
    `${getServerUrls().apiUrl}/dev/mail?to=${encodeURIComponent(address)}`,
  );
  return response.json();
}

/** Waits for mail number `mailNumber` (from 1) to `address` and returns its 6-digit code. */
export async function readMailCode(address: string, mailNumber = 1): Promise<string> {
  await expect
    .poll(async () => (await listMails(address)).length)
    .toBeGreaterThanOrEqual(mailNumber);
  const mails = await listMails(address);
  const code = mails[mailNumber - 1]?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`Mail ${mailNumber} to ${address} contains no code`);
  return code;
}
