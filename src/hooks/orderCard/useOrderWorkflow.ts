import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { markOrderDone } from '../../database/repositories/orderCompletion';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import { getRecord } from '../../database/recordStorage';
import { changeOrderStatus, restoreOrder } from '../../database/repositories/orders';
import type { OrderStatus } from '../../domain/enumerations';
import type { NextStep } from '../../domain/orderProgress';
import { getSuggestedWarrantyMonths } from '../../domain/warranty';
import { useWorkspace } from '../account/useWorkspace';
import { useConfirmUnpaid } from '../order/useConfirmUnpaid';
import { useAsyncAction } from '../useAsyncAction';
import { useHaptics } from '../useHaptics';
import type { OpenOrderSheet } from './orderSheet';
import { useStatusFeedback } from './useStatusFeedback';

interface OrderWorkflow {
  /** First asks whatever `status` needs: a visit, the missing part, or a confirmation. */
  requestStatus: (status: OrderStatus) => Promise<void>;
  runNextStep: (step: NextStep) => Promise<void>;
}

export function useOrderWorkflow(
  { order, lineItems }: OrderDetails,
  openSheet: OpenOrderSheet,
): OrderWorkflow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const { defaultWarrantyMonths } = useWorkspace();
  const requestConfirmation = useConfirm();
  const confirmUnpaid = useConfirmUnpaid();
  const { showToast } = useToast();
  const { playWarning } = useHaptics();
  const showStatusFeedback = useStatusFeedback();

  async function reportMissingLineItems(): Promise<void> {
    playWarning();
    const shouldAddLineItem = await requestConfirmation({
      title: t('orderCard.noItems'),
      message: t('rules.order_has_no_line_items'),
      confirmLabel: t('lineItems.add'),
    });
    if (shouldAddLineItem) openSheet({ name: 'addLineItem' });
  }

  async function markDone(): Promise<void> {
    if (lineItems.length === 0) return reportMissingLineItems();
    // The card can be one read behind a payment that has just been saved.
    const { balanceMinor } = await getRecord(database, 'orders', order.id);
    if (!(await confirmUnpaid(balanceMinor))) return;
    await markOrderDone(
      database,
      order.id,
      getSuggestedWarrantyMonths(order, defaultWarrantyMonths),
    );
    showStatusFeedback('done');
  }

  async function requestStatus(status: OrderStatus): Promise<void> {
    if (status === order.status) return;
    if (status === 'done') return markDone();
    if (status === 'waiting_parts') return openSheet({ name: 'neededPart', mode: 'startWaiting' });
    if (status === 'cancelled') return openSheet({ name: 'cleanup', mode: 'cancel' });
    if (status === 'scheduled' && order.visitStart === null) {
      // Setting a visit schedules only a new order; a return visit schedules any.
      return openSheet({
        name: 'visit',
        mode: order.status === 'new' ? 'schedule' : 'returnVisit',
      });
    }
    await changeOrderStatus(database, order.id, status);
    showStatusFeedback(status);
  }

  async function runNextStep(step: NextStep): Promise<void> {
    switch (step) {
      case 'scheduleVisit':
        return openSheet({ name: 'visit', mode: 'schedule' });
      case 'startWork':
        return requestStatus('in_progress');
      case 'planReturnVisit':
        return openSheet({ name: 'visit', mode: 'returnVisit' });
      case 'finishOrder':
        if (lineItems.length === 0) return reportMissingLineItems();
        return navigation.navigate('FinishOrder', { orderId: order.id });
      case 'takePayment':
        return openSheet({ name: 'payment' });
      case 'refundOverpayment':
        return openSheet({ name: 'payment', initialKind: 'refund' });
      case 'reopenOrder':
        return requestStatus('new');
      case 'restoreOrder':
        await restoreOrder(database, order.id);
        return showToast(t('orderCard.cleanup.restoredToast'));
    }
  }

  return {
    requestStatus: useAsyncAction(requestStatus).run,
    runNextStep: useAsyncAction(runNextStep).run,
  };
}
