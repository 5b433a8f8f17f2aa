import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FinanceReport } from '../../database/repositories/financeReport';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useMemberName } from '../../hooks/member/useMemberName';
import { useFormat } from '../../hooks/useFormat';
import { Row } from '../ui/Row';
import { StatTile } from '../ui/StatTile';
import { BreakdownSection } from './BreakdownSection';
import { DebtNotice } from './DebtNotice';
import { EXPENSE_CATEGORY_ICONS, PAYMENT_METHOD_ICONS } from './financeIcons';
import { ProfitCard } from './ProfitCard';

interface FinanceSummaryProps {
  report: FinanceReport;
  onOpenDebts: () => void;
}

export function FinanceSummary({ report, onOpenDebts }: FinanceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatMoney } = useFormat();
  const { members } = useWorkspace();
  const getMemberName = useMemberName();
  const hasSeveralReceivers = members.length > 1 || report.incomeByUserId.length > 1;

  return (
    <>
      <ProfitCard report={report} />
      <Row gap="md" wrap>
        <StatTile
          label={t('finances.income')}
          value={formatMoney(report.incomeMinor)}
          legendColor="primary"
        />
        <StatTile
          label={t('finances.expenses')}
          value={formatMoney(report.expensesMinor)}
          legendColor="chartExpense"
        />
      </Row>
      <DebtNotice onPress={onOpenDebts} />
      {report.doneOrderCount > 0 && (
        <Row gap="md" wrap>
          <StatTile label={t('finances.doneOrders')} value={formatCount(report.doneOrderCount)} />
          <StatTile
            label={t('finances.averageTotal')}
            value={formatMoney(report.averageTotalMinor)}
          />
        </Row>
      )}
      <BreakdownSection
        title={t('finances.expensesByCategory')}
        color="chartExpense"
        rows={report.expensesByCategory.map(({ key, amountMinor }) => ({
          icon: EXPENSE_CATEGORY_ICONS[key],
          label: t(`labels.expenseCategory.${key}`),
          amountMinor,
        }))}
      />
      <BreakdownSection
        title={t('finances.incomeByMethod')}
        rows={report.incomeByMethod.map(({ key, amountMinor }) => ({
          icon: PAYMENT_METHOD_ICONS[key],
          label: t(`labels.paymentMethod.${key}`),
          amountMinor,
        }))}
      />
      {hasSeveralReceivers && (
        <BreakdownSection
          title={t('finances.incomeByMember')}
          rows={report.incomeByUserId.map(({ key, amountMinor }) => ({
            icon: 'account-outline',
            label: getMemberName(key),
            amountMinor,
          }))}
        />
      )}
    </>
  );
}
