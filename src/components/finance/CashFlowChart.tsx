import { parseISO } from 'date-fns/parseISO';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FinanceReport, PeriodTotals } from '../../database/repositories/financeReport';
import type { Period } from '../../domain/dates';
import { getIntervalUnit } from '../../domain/financePeriods';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface CashFlowChartProps {
  report: FinanceReport;
}

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const MAX_FULL_LABEL_COUNT = 6;

function getBarHeight(amountMinor: number, maxAmountMinor: number): number {
  if (amountMinor <= 0) return 0;
  return Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * amountMinor) / maxAmountMinor);
}

export function CashFlowChart({ report: { period, intervals } }: CashFlowChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatPeriod } = useFormat();
  const styles = useStyles();
  const unit = getIntervalUnit(period);
  const isDense = intervals.length > MAX_FULL_LABEL_COUNT;
  const maxAmountMinor = Math.max(
    ...intervals.flatMap((totals) => [totals.incomeMinor, totals.expensesMinor]),
  );

  function getAxisLabel({ firstDate, lastDate }: Period): string {
    if (unit === 'year') return isDense ? firstDate.slice(2, 4) : firstDate.slice(0, 4);
    if (unit === 'month') return formatMonth(firstDate).slice(0, isDense ? 1 : 3);
    return uniq([firstDate, lastDate])
      .map((date) => parseISO(date).getDate())
      .join('–');
  }

  function describeTotals(totals: PeriodTotals): string {
    return t('finances.intervalTotals', {
      period: formatPeriod(totals.period),
      income: formatMoney(totals.incomeMinor),
      expenses: formatMoney(totals.expensesMinor),
    });
  }

  return (
    <View style={styles.chart}>
      {intervals.map((totals) => (
        <View
          key={totals.period.firstDate}
          accessible
          role="img"
          aria-label={describeTotals(totals)}
          style={styles.interval}
        >
          <View style={styles.plot}>
            <View
              style={[
                styles.bar,
                styles.incomeBar,
                { height: getBarHeight(totals.incomeMinor, maxAmountMinor) },
              ]}
            />
            <View
              style={[
                styles.bar,
                styles.expenseBar,
                { height: getBarHeight(totals.expensesMinor, maxAmountMinor) },
              ]}
            />
          </View>
          <AppText variant="caption" color="textSecondary" align="center">
            {getAxisLabel(totals.period)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row' },
  interval: { flex: 1, gap: spacing.xs },
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: {
    width: '32%',
    maxWidth: spacing.xxl,
    borderTopLeftRadius: radius.small,
    borderTopRightRadius: radius.small,
  },
  incomeBar: { backgroundColor: colors.primary },
  expenseBar: { backgroundColor: colors.chartExpense },
}));
