import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerEntry } from '../../database/repositories/ledger';
import { joinText } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { EXPENSE_CATEGORY_ICONS, PAYMENT_METHOD_ICONS } from './financeIcons';

interface LedgerRowProps {
  entry: LedgerEntry;
  onPress: () => void;
}

export function LedgerRow({ entry, onPress }: LedgerRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatOrderNumber, formatShortDate } = useFormat();

  if (entry.type === 'expense') {
    const { category, spentAt, note, amountMinor } = entry.expense;
    return (
      <ListRow
        leading={<IconTile icon={EXPENSE_CATEGORY_ICONS[category]} tone="warning" />}
        title={t(`labels.expenseCategory.${category}`)}
        subtitle={joinText([formatShortDate(spentAt), note], ' · ')}
        value={formatMoney(-amountMinor)}
        onPress={onPress}
      />
    );
  }

  const { kind, method, paidAt, amountMinor } = entry.payment;
  const isRefund = kind === 'refund';
  return (
    <ListRow
      leading={
        <IconTile icon={PAYMENT_METHOD_ICONS[method]} tone={isRefund ? 'danger' : 'success'} />
      }
      title={entry.clientName ?? t(`labels.paymentKind.${kind}`)}
      subtitle={joinText(
        [
          formatShortDate(paidAt),
          formatOrderNumber(entry),
          isRefund && t('labels.paymentKind.refund'),
        ],
        ' · ',
      )}
      value={isRefund ? formatMoney(-amountMinor) : `+${formatMoney(amountMinor)}`}
      valueColor={isRefund ? 'danger' : 'success'}
      onPress={onPress}
    />
  );
}
