import type { TextVariant } from '../../theme/typography';

// The client card's header does not scroll, so long values must leave room for the history.
const MAX_TITLE_LENGTH = 28;
const MAX_HEADER_ADDRESS_LENGTH = 56;

export function getNameVariant(name: string): TextVariant {
  return name.length > MAX_TITLE_LENGTH ? 'bodyStrong' : 'title';
}

/** A longer address is shown in the scrolling part of the card. */
export function isAddressInHeader(address: string): boolean {
  return address.length <= MAX_HEADER_ADDRESS_LENGTH;
}
