import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderWithRelations } from '../../database/repositories/orderRelations';
import { calculateOrderMargin } from '../../domain/orderMargin';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { LedgerRow } from '../finance/LedgerRow';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SummaryRow } from '../ui/SummaryRow';

interface MarginSectionProps {
  details: OrderWithRelations;
}

/** Starts collapsed, because the client may be looking at the screen. */
export function MarginSection({ details }: MarginSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { order, expenses } = details;

  return (
    <RowGroup>
      <ListRow
        hasChevron
        icon={isExpanded ? 'eye-outline' : 'eye-off-outline'}
        title={t('orderCard.margin.title')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <MarginSummary details={details} />}
      {isExpanded &&
        expenses.map((expense) => (
          <LedgerRow
            key={expense.id}
            entry={{ type: 'expense', id: expense.id, expense }}
            onPress={() => navigation.navigate('ExpenseEditor', { expenseId: expense.id })}
          />
        ))}
      {isExpanded && !order.deleted && (
        <LinkButton
          isCentered
          icon="plus"
          label={t('orderCard.menu.addExpense')}
          onPress={() => navigation.navigate('ExpenseEditor', { orderId: order.id })}
        />
      )}
    </RowGroup>
  );
}

function MarginSummary({ details }: MarginSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { totalMinor } = details.totals;
  const { waivedMinor, partsCostMinor, otherExpensesMinor, marginMinor } = calculateOrderMargin({
    ...details,
    totalMinor,
    paidMinor: details.order.paidMinor,
  });

  return (
    <View style={styles.summary}>
      <SummaryRow label={t('orderCard.margin.revenue')} value={formatMoney(totalMinor)} />
      {waivedMinor > 0 && (
        <SummaryRow label={t('orderCard.margin.refunded')} value={formatMoney(-waivedMinor)} />
      )}
      <SummaryRow label={t('orderCard.margin.partsCost')} value={formatMoney(-partsCostMinor)} />
      <SummaryRow
        label={t('orderCard.margin.otherExpenses')}
        value={formatMoney(-otherExpensesMinor)}
      />
      <SummaryRow isTotal label={t('orderCard.margin.margin')} value={formatMoney(marginMinor)} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingVertical: spacing.md },
});
