import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../ui/Notice';

interface FinishSummaryProps {
  /** The order is already done, and is opened for its warranty or signature. */
  isDone: boolean;
  paymentMinor: number;
  remainingMinor: number;
}

/** Says what the Finish button is going to do. */
export function FinishSummary({
  isDone,
  paymentMinor,
  remainingMinor,
}: FinishSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const keyPrefix = isDone ? 'finishOrder.doneSummary' : 'finishOrder.summary';

  if (remainingMinor === 0) {
    const outcome = paymentMinor > 0 ? 'withPayment' : 'withoutPayment';
    return <Notice tone="success" icon="check-circle" message={t(`${keyPrefix}.${outcome}`)} />;
  }
  const outcome = remainingMinor > 0 ? 'unpaid' : 'overpaid';
  const amount = formatMoney(Math.abs(remainingMinor));
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      message={t(`${keyPrefix}.${outcome}`, { amount })}
    />
  );
}
