import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useDebtSummaryQuery } from '../../store/queries/financeQueries';
import { Notice } from '../ui/Notice';

interface DebtNoticeProps {
  onPress?: () => void;
}

export function DebtNotice({ onPress }: DebtNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { data: summary } = useDebtSummaryQuery();
  if (!summary || summary.clientCount === 0) return null;

  return (
    <Notice
      tone="danger"
      title={t('finances.debts.summary', {
        count: summary.clientCount,
        amount: formatMoney(summary.balanceMinor),
      })}
      onPress={onPress}
    />
  );
}
