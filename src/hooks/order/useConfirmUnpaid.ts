import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useFormat } from '../useFormat';

/** Warns before an order with a positive balance is marked done. Resolves to whether to go on. */
export function useConfirmUnpaid(): (balanceMinor: number) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const requestConfirmation = useConfirm();

  return async (balanceMinor) => {
    if (balanceMinor <= 0) return true;
    return requestConfirmation({
      title: t('finishOrder.unpaid.title', { amount: formatMoney(balanceMinor) }),
      message: t('finishOrder.unpaid.message'),
      confirmLabel: t('finishOrder.unpaid.confirm'),
    });
  };
}
