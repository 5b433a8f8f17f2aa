import type {
  ApplianceCategory,
  DiscountType,
  ExpenseCategory,
  LineItemKind,
  OrderStatus,
  PaymentKind,
  PaymentMethod,
  PhotoKind,
  StoredStockMoveReason,
} from './enumerations';

/**
 * Units of all records: `…Minor` is an integer of minor currency units, `…Milli` an integer of
 * thousandths, an instant an ISO 8601 UTC string, and a calendar date `YYYY-MM-DD`.
 */
export interface SyncedRecord {
  id: string;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
  /** The server's version of the record; null until it has been pulled. */
  version: number | null;
}

export interface Client extends SyncedRecord {
  name: string;
  phone: string;
  altPhone: string | null;
  address: string | null;
  notes: string | null;
}

export interface Appliance extends SyncedRecord {
  clientId: string;
  category: ApplianceCategory;
  brand: string | null;
  model: string | null;
  serial: string | null;
}

export interface Discount {
  discountType: DiscountType;
  /** Hundredths of a percent for `percent`, minor units for `amount`. */
  discountValue: number;
}

export interface Visit {
  visitStart: string;
  visitEnd: string;
}

export interface Order extends SyncedRecord, Discount {
  /** Assigned by the server; `temporaryNumber` is shown until then. */
  number: number | null;
  temporaryNumber: string | null;
  clientId: string;
  applianceId: string | null;
  address: string;
  visitStart: string | null;
  visitEnd: string | null;
  fault: string;
  errorCode: string | null;
  notes: string | null;
  status: OrderStatus;
  /** For a done order, this is the completion time. */
  statusChangedAt: string | null;
  assignedTo: string | null;
  neededPart: string | null;
  warrantyMonths: number;
  /** The last calendar date of the warranty. */
  warrantyUntil: string | null;
  callbackOfOrderId: string | null;
}

/** A visit that stays on the calendar after a return visit has been planned. */
export interface EarlierVisit extends SyncedRecord, Visit {
  orderId: string;
}

export interface LineItem extends SyncedRecord {
  orderId: string;
  kind: LineItemKind;
  partId: string | null;
  name: string;
  qtyMilli: number;
  unitPriceMinor: number;
  unitCostMinor: number | null;
  /** The time of the `return` stock move. The time of the `used` move is `createdAt`. */
  removedAt: string | null;
}

export interface Part extends SyncedRecord {
  name: string;
  sku: string | null;
  category: string | null;
  minStockMilli: number;
  purchasePriceMinor: number;
  salePriceMinor: number;
}

export interface StockMove extends SyncedRecord {
  partId: string;
  reason: StoredStockMoveReason;
  deltaMilli: number;
  /** Set by a recount, which supersedes all earlier moves; `deltaMilli` is then informational. */
  countedMilli: number | null;
}

export interface Payment extends SyncedRecord {
  orderId: string;
  kind: PaymentKind;
  amountMinor: number;
  /** The part of a refund that the client does not owe again. */
  waivedMinor: number;
  method: PaymentMethod;
  paidAt: string;
  receivedBy: string | null;
}

export interface Expense extends SyncedRecord {
  amountMinor: number;
  category: ExpenseCategory;
  note: string | null;
  orderId: string | null;
  /** A calendar date. */
  spentAt: string;
}

export interface Certificate extends SyncedRecord {
  orderId: string;
  fileKey: string;
  totalMinor: number;
  currency: string;
  signed: boolean;
}

export interface Photo extends SyncedRecord {
  orderId: string;
  fileKey: string;
  kind: PhotoKind;
}

export interface PriceListItem extends SyncedRecord {
  name: string;
  category: ApplianceCategory | null;
  priceMinor: number;
}

export interface RecordByTable {
  clients: Client;
  appliances: Appliance;
  parts: Part;
  priceListItems: PriceListItem;
  orders: Order;
  earlierVisits: EarlierVisit;
  lineItems: LineItem;
  stockMoves: StockMove;
  payments: Payment;
  expenses: Expense;
  certificates: Certificate;
  photos: Photo;
}

export type SyncedTableName = keyof RecordByTable;

/** The fields of a record that are not sync metadata. */
export type Fields<Entity extends SyncedRecord> = Omit<Entity, keyof SyncedRecord>;

export function listIds(records: Pick<SyncedRecord, 'id'>[]): string[] {
  return records.map((record) => record.id);
}
