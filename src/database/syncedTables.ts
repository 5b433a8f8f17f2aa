import type { RecordByTable, SyncedTableName } from '../domain/records';
import { appliances, clients } from './schema/clients';
import { expenses, payments } from './schema/finances';
import { certificates, earlierVisits, lineItems, orders, photos } from './schema/orders';
import { parts, priceListItems, stockMoves } from './schema/parts';

/** Parents precede their children. */
export const SYNCED_TABLES = {
  clients,
  appliances,
  parts,
  priceListItems,
  orders,
  earlierVisits,
  lineItems,
  stockMoves,
  payments,
  expenses,
  certificates,
  photos,
} satisfies { [Name in SyncedTableName]: { $inferSelect: RecordByTable[Name] } };

// `Object.keys` widens the keys to `string`.
export const SYNCED_TABLE_NAMES = Object.keys(SYNCED_TABLES) as SyncedTableName[];

/** A synced record together with the columns that the device derives for it. */
export type StoredRow<Name extends SyncedTableName> = RecordByTable[Name] &
  (typeof SYNCED_TABLES)[Name]['$inferSelect'];
