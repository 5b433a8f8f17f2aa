import type { ApplianceCategory } from './enumerations';

/** What the dispatcher read from a call description. It only prefills the order editor. */
export interface OrderDraft {
  /** The id that the order takes when it is saved, by which the chat recognizes a saved draft. */
  orderId: string;
  /** The existing client that the draft matched on this device. */
  clientId: string | null;
  clientName: string | null;
  phone: string | null;
  address: string | null;
  category: ApplianceCategory | null;
  brand: string | null;
  model: string | null;
  fault: string | null;
  errorCode: string | null;
  /** A calendar date. It is set without `visitStart` when the text names a day but no time. */
  visitDate: string | null;
  visitStart: string | null;
  visitEnd: string | null;
  notes: string | null;
}

const REQUIRED_FIELDS = ['clientName', 'phone', 'fault'] as const;
export type RequiredDraftField = (typeof REQUIRED_FIELDS)[number];

export function listMissingFields(draft: OrderDraft): RequiredDraftField[] {
  return REQUIRED_FIELDS.filter((field) => draft[field] === null);
}
