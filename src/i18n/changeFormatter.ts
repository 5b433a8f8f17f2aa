import type { TFunction } from 'i18next';

import type { ChangeDetails } from '../database/repositories/changeDetails';
import { joinText } from '../domain/text';
import { sync } from './en/sync';
import type { Formatter } from './formatter';

export type ChangeAction = keyof typeof sync.actions;

interface ChangeDescription {
  action: ChangeAction;
  /** `Payment · #142` */
  title: string;
  /** `Amount: 3,150 ₽`, one for each field that the change sets. */
  fieldLines: string[];
}

type FieldName = keyof typeof sync.fields;

function isDescribedField(name: string): name is FieldName {
  return name in sync.fields;
}

function getAction({ op, payload }: ChangeDetails): ChangeAction {
  if (op === 'upload') return 'upload';
  if (op === 'delete') return 'deleted';
  if ('createdAt' in payload) return 'created';
  return payload.deleted === false ? 'restored' : 'edited';
}

/** Returns the label of each value of an enumerated field, and null for free text. */
function getValueLabels(
  { table }: ChangeDetails,
  name: FieldName,
  t: TFunction,
): Record<string, string> | null {
  if (name === 'status') return t('labels.orderStatus', { returnObjects: true });
  if (name === 'method') return t('labels.paymentMethod', { returnObjects: true });
  if (name !== 'category' || table === 'parts') return null;
  if (table === 'expenses') return t('labels.expenseCategory', { returnObjects: true });
  return t('labels.applianceCategory', { returnObjects: true });
}

function formatValue(
  change: ChangeDetails,
  name: FieldName,
  t: TFunction,
  format: Formatter,
): string {
  const value = change.payload[name];
  if (typeof value === 'number') {
    if (name.endsWith('Milli')) return format.formatQuantity(value);
    return change.payload.discountType === 'percent'
      ? format.formatPercent(value)
      : format.formatMoney(value);
  }
  if (typeof value !== 'string' || value === '') return '—';
  if (name === 'visitStart' || name === 'paidAt')
    return `${format.formatDate(value)}, ${format.formatTime(value)}`;
  if (name === 'spentAt' || name === 'warrantyUntil') return format.formatDate(value);
  return getValueLabels(change, name, t)?.[value] ?? value;
}

export function describeChange(
  change: ChangeDetails,
  t: TFunction,
  format: Formatter,
): ChangeDescription {
  const { table, order, recordName, payload } = change;
  const action = getAction(change);
  const recordType =
    payload.kind === 'refund' ? t('labels.paymentKind.refund') : t(`sync.tables.${table}`);
  // A new record has all its fields, of which only the filled ones are of interest.
  const fieldNames = Object.keys(sync.fields)
    .filter(isDescribedField)
    .filter((name) => (action === 'created' ? name !== 'name' && payload[name] : name in payload));

  return {
    action,
    title: joinText([recordType, order && format.formatOrderNumber(order), recordName], ' · '),
    fieldLines: fieldNames.map(
      (name) => `${t(`sync.fields.${name}`)}: ${formatValue(change, name, t, format)}`,
    ),
  };
}
