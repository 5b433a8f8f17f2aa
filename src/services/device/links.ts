import { openSettings, openURL } from 'expo-linking';

import type { Links } from './types';

export const expoLinks: Links = {
  // canOpenURL is false for any scheme that the manifest does not declare, so it is not consulted.
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: () => openSettings(),
};
