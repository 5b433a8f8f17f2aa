import { canOpenURL, openSettings, openURL } from 'expo-linking';

import type { Links } from './types';

export const expoLinks: Links = {
  // canOpenURL is false for a scheme that the manifest does not declare, so it cannot come first.
  async openUrl(url) {
    try {
      await openURL(url);
    } catch (error) {
      // iOS also rejects when the user cancels its "Call?" prompt.
      const wasCallCancelled = url.startsWith('tel:') && (await canOpenURL(url));
      if (!wasCallCancelled) throw error;
    }
  },
  openAppSettings: () => openSettings(),
};
