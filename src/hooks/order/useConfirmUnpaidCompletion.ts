import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useFormat } from '../useFormat';

/** Returns a function that warns about a positive balance and resolves to whether to proceed. */
export function useConfirmUnpaidCompletion(): (balanceMinor: number) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const confirm = useConfirm();
  return async (balanceMinor) => {
    if (balanceMinor <= 0) return true;
    return confirm({
      title: t('orderCard.unpaid.title', { amount: formatMoney(balanceMinor) }),
      message: t('orderCard.unpaid.message'),
      confirmLabel: t('orderCard.unpaid.confirm'),
    });
  };
}
