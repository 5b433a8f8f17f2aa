import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isActiveStatus } from '../../domain/orderStatus';
import type { Order } from '../../domain/records';
import type { OpenOrderSheet } from '../../hooks/orderCard/orderSheet';
import { useFormat } from '../../hooks/useFormat';
import { ActionMenu, type MenuAction } from '../ui/overlay/ActionMenu';

interface OrderMenuProps {
  order: Order;
  onOpenSheet: OpenOrderSheet;
  onClose: () => void;
}

export function OrderMenu({ order, onOpenSheet, onClose }: OrderMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatOrderNumber } = useFormat();
  const { id: orderId, status } = order;
  const isActive = isActiveStatus(status);
  const hasActiveVisit = isActive && order.visitStart !== null;
  const canWaitForParts = isActive && status !== 'waiting_parts';

  const actions = compact<MenuAction | false>([
    {
      icon: 'pencil-outline',
      label: t('orderEditor.editTitle'),
      onPress: () => navigation.navigate('OrderEditor', { orderId }),
    },
    status !== 'cancelled' && {
      icon: 'swap-horizontal',
      label: t('orderCard.status.title'),
      onPress: () => onOpenSheet({ name: 'status' }),
    },
    hasActiveVisit && {
      icon: 'calendar-edit',
      label: t('visit.title.reschedule'),
      onPress: () => onOpenSheet({ name: 'visit', mode: 'reschedule' }),
    },
    hasActiveVisit && {
      icon: 'calendar-refresh',
      label: t('orderCard.nextStep.planReturnVisit'),
      onPress: () => onOpenSheet({ name: 'visit', mode: 'returnVisit' }),
    },
    canWaitForParts && {
      icon: 'package-variant-closed',
      label: t('labels.orderStatus.waiting_parts'),
      onPress: () => onOpenSheet({ name: 'neededPart', mode: 'startWaiting' }),
    },
    isActive && {
      icon: 'file-document-edit-outline',
      label: t('certificate.estimate.title'),
      onPress: () => navigation.navigate('Estimate', { orderId }),
    },
    isActive && {
      icon: 'magnify-scan',
      label: t('orderCard.diagnosticFee.title'),
      onPress: () => onOpenSheet({ name: 'diagnosticFee' }),
    },
    status === 'done' && {
      icon: 'draw',
      label: t('orderCard.menu.warrantyAndSignature'),
      onPress: () => navigation.navigate('FinishOrder', { orderId }),
    },
    status === 'done' && {
      icon: 'shield-refresh-outline',
      label: t('orderCard.menu.warrantyCallback'),
      onPress: () => navigation.navigate('OrderEditor', { callbackOfOrderId: orderId }),
    },
    {
      icon: 'receipt-text-plus-outline',
      label: t('orderCard.menu.addExpense'),
      onPress: () => navigation.navigate('ExpenseEditor', { orderId }),
    },
    isActive && {
      icon: 'cancel',
      label: t('orderCard.cleanup.cancel.confirm'),
      isDestructive: true,
      onPress: () => onOpenSheet({ name: 'cleanup', mode: 'cancel' }),
    },
    {
      icon: 'delete-outline',
      label: t('orderCard.cleanup.delete.confirm'),
      isDestructive: true,
      onPress: () => onOpenSheet({ name: 'cleanup', mode: 'delete' }),
    },
  ]);

  return (
    <ActionMenu
      title={t('orderCard.title', { number: formatOrderNumber(order) })}
      actions={actions}
      onClose={onClose}
    />
  );
}
