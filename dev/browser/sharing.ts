import { setStringAsync } from 'expo-clipboard';

import type { Sharing } from '../../src/services/device/types';
import { fakeDevice } from './fakeDevice';
import { showNotice } from './notice';

export const browserSharing: Sharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  async shareText(text) {
    fakeDevice.sharedTexts.push(text);
    showNotice(`Share: ${text}`);
  },

  async copyText(text) {
    fakeDevice.copiedTexts.push(text);
    await setStringAsync(text);
  },
};
