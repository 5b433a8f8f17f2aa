export const TEST_LOGINS = ['owner', 'member'] as const;

export type TestLogin = (typeof TEST_LOGINS)[number];

const DEVICE_KEY_LENGTH = 64;

/** The seeder and the dev entry derive the same key, so they need no channel between them. */
export function getTestDeviceKey(login: TestLogin, demoId: string): string {
  const hexDigits = [...`${login}:${demoId}`].map((letter) => letter.charCodeAt(0).toString(16));
  return hexDigits.join('').padEnd(DEVICE_KEY_LENGTH, '0');
}
