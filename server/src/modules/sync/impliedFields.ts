import type { Currency } from '../../currencies.js';
import type { Fields, RecordWrite, Row } from './merge.js';

/** Returns the defaults that depend on the change, so that a payload may omit these fields too. */
export function getImpliedFields(
  row: Row | undefined,
  { table, payload, updatedAt }: RecordWrite,
  workspaceCurrency: Currency,
): Fields {
  if (table === 'orders' && payload.status && payload.status !== row?.status) {
    return { statusChangedAt: updatedAt };
  }
  if (table === 'lineItems' && payload.deleted) return { removedAt: updatedAt };
  if (table === 'certificates' && !row) return { currency: workspaceCurrency };
  return {};
}
