import type { ExpenseCategory, PaymentMethod } from '../../domain/enumerations';
import type { IconName } from '../ui/Icon';

export const EXPENSE_CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  parts: 'package-variant-closed',
  consumables: 'spray-bottle',
  fuel: 'gas-station-outline',
  advertising: 'bullhorn-outline',
  other: 'receipt-text-outline',
};

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
};
