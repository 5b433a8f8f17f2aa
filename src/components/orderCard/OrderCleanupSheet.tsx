import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import { cancelOrder, deleteOrder } from '../../database/repositories/orders';
import { undoOrderDeletion } from '../../database/repositories/orderTransitions';
import { useStatusFeedback } from '../../hooks/orderCard/useStatusFeedback';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormat } from '../../hooks/useFormat';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { CheckboxRow } from '../ui/CheckboxRow';
import { Sheet } from '../ui/overlay/Sheet';
import { RowGroup } from '../ui/RowGroup';

interface OrderCleanupSheetProps {
  details: OrderDetails;
  mode: 'cancel' | 'delete';
  onClose: () => void;
}

/** Confirms cancelling or deleting an order, and asks what happens to its parts and payments. */
export function OrderCleanupSheet({
  details,
  mode,
  onClose,
}: OrderCleanupSheetProps): ReactElement {
  const { order, lineItems, payments } = details;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const { formatMoney, formatOrderNumber, formatQuantity } = useFormat();
  const showStatusFeedback = useStatusFeedback();
  const removeWithUndo = useUndoableRemoval();
  // The parts of a done order are installed in the appliance.
  const [shouldReturnParts, setShouldReturnParts] = useState(order.status !== 'done');
  const [shouldDeletePayments, setShouldDeletePayments] = useState(false);
  const cleanup = { shouldReturnParts, shouldDeletePayments };
  const stockPartNames = lineItems
    .filter(({ partId }) => partId !== null)
    .map(({ name, qtyMilli }) => `${name} × ${formatQuantity(qtyMilli)}`);

  const cancellation = useAsyncAction(async () => {
    await cancelOrder(database, order.id, cleanup);
    onClose();
    showStatusFeedback('cancelled');
  });

  function handleDelete(): Promise<void> {
    return removeWithUndo({
      remove: () => deleteOrder(database, order.id, cleanup),
      restore: () => undoOrderDeletion(database, details),
      message: t('orderCard.cleanup.deletedToast'),
      onRemoved: () => {
        onClose();
        navigation.goBack();
      },
    });
  }

  const footer = (
    <ButtonRow>
      <Button variant="neutral" label={t('orderCard.cleanup.keep')} onPress={onClose} />
      <Button
        variant="danger"
        label={t(`orderCard.cleanup.${mode}.confirm`)}
        onPress={mode === 'cancel' ? cancellation.run : handleDelete}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t(`orderCard.cleanup.${mode}.title`, { number: formatOrderNumber(order) })}
      footer={footer}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t(`orderCard.cleanup.${mode}.message`)}</AppText>
      <RowGroup isPlain>
        {stockPartNames.length > 0 && (
          <CheckboxRow
            title={t('orderCard.cleanup.returnParts')}
            subtitle={stockPartNames.join('\n')}
            isChecked={shouldReturnParts}
            onChange={setShouldReturnParts}
          />
        )}
        {payments.length > 0 && (
          <CheckboxRow
            title={t('orderCard.cleanup.deletePayments')}
            subtitle={t('orderCard.cleanup.deletePaymentsHint', {
              amount: formatMoney(order.paidMinor),
            })}
            isChecked={shouldDeletePayments}
            onChange={setShouldDeletePayments}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
