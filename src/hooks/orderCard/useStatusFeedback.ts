import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import type { OrderStatus } from '../../domain/enumerations';
import { useHaptics } from '../useHaptics';

/** Returns a function that confirms a status change with a vibration and a toast. */
export function useStatusFeedback(): (status: OrderStatus) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { playSuccess } = useHaptics();
  return (status) => {
    playSuccess();
    showToast(t('orderCard.status.changed', { status: t(`labels.orderStatus.${status}`) }));
  };
}
