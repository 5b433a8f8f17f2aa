import type { Links } from '../../src/services/device/types';
import { fakeDevice, throwIfFailing } from './fakeDevice';
import { showNotice } from './notice';

async function openUrl(url: string): Promise<void> {
  throwIfFailing('links');
  fakeDevice.openedUrls.push(url);
  showNotice(`Open: ${decodeURIComponent(url)}`);
}

export const browserLinks: Links = { openUrl, openAppSettings: () => openUrl('app-settings:') };
