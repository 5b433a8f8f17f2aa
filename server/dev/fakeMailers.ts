import type { Mail, Mailer } from '../src/mailer.js';

export interface RecordingMailer extends Mailer {
  sentMails: Mail[];
}

export function createConsoleMailer(): Mailer {
  return {
    sendMail({ to, subject, text }) {
      console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
      return Promise.resolve();
    },
  };
}

export function createRecordingMailer(): RecordingMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    sendMail(mail) {
      sentMails.push(mail);
      return Promise.resolve();
    },
  };
}
