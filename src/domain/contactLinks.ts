import type { MapsApp } from './enumerations';
import { removeUnstorableCharacters } from './text';

export type Messenger = 'sms' | 'whatsapp' | 'telegram';

interface RouteLink {
  address: string;
  mapsApp: MapsApp;
  isIos: boolean;
}

interface MessageLink {
  messenger: Messenger;
  phone: string;
  text: string;
  isIos: boolean;
}

export function buildCallUrl(phone: string): string {
  return `tel:${phone}`;
}

/** An HTTPS link opens the maps app when it is installed, and its website otherwise. */
export function buildRouteUrl({ address, mapsApp, isIos }: RouteLink): string {
  const query = encodeURIComponent(address);
  const urls: Record<MapsApp, string> = {
    system: isIos ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`,
    google: `https://www.google.com/maps/dir/?api=1&destination=${query}`,
    // These two route only to coordinates, so their links search for the address.
    yandex: `https://yandex.ru/maps/?text=${query}`,
    '2gis': `https://2gis.ru/search/${query}`,
  };
  return urls[mapsApp];
}

/** WhatsApp and Telegram would read a local number's first digits as a country code. */
export function canReachPhone(messenger: Messenger, phone: string): boolean {
  return messenger === 'sms' || phone.startsWith('+');
}

/** The messengers' own schemes work offline, unlike their HTTPS links. */
export function buildMessageUrl({ messenger, phone, text, isIos }: MessageLink): string {
  const body = encodeURIComponent(removeUnstorableCharacters(text));
  const digits = phone.replace('+', '');
  const urls: Record<Messenger, string> = {
    sms: `sms:${phone}${isIos ? '&' : '?'}body=${body}`,
    whatsapp: `whatsapp://send?phone=${digits}&text=${body}`,
    telegram: `tg://resolve?phone=${digits}&text=${body}`,
  };
  return urls[messenger];
}
