import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FinanceReport } from '../../database/repositories/financeReport';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CashFlowChart } from './CashFlowChart';

interface ProfitCardProps {
  report: FinanceReport;
}

/** A longer amount does not fit a narrow screen in the `figure` size. */
const MAX_FIGURE_LENGTH = 11;

export function ProfitCard({ report }: ProfitCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPeriod } = useFormat();
  const hasCashFlow = report.incomeMinor > 0 || report.expensesMinor > 0;
  const profitText = formatMoney(report.profitMinor);
  return (
    <Card>
      <View accessible>
        <AppText variant="secondary" color="textSecondary">
          {t('finances.profit', { period: formatPeriod(report.period) })}
        </AppText>
        <AppText
          variant={profitText.length > MAX_FIGURE_LENGTH ? 'title' : 'figure'}
          color={report.profitMinor < 0 ? 'danger' : 'text'}
        >
          {profitText}
        </AppText>
      </View>
      {hasCashFlow && <CashFlowChart report={report} />}
    </Card>
  );
}
