import type { ApplianceCategory } from './enumerations';

/** What the dispatcher read from a call description. It only prefills the order editor. */
export interface OrderDraft {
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
  visitStart: string | null;
  visitEnd: string | null;
  notes: string | null;
}
