import { waitFor } from '@testing-library/react-native';

import type { TestDevice } from './renderApp';

/** Returns the content of the last shared PDF, which the fake printer leaves as HTML. */
export async function waitForSharedHtml({ services: { sharing } }: TestDevice) {
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  return Buffer.from(sharing.shareFile.mock.lastCall?.[0].bytes ?? []).toString();
}
