import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { updateOrder } from '../../database/repositories/orders';
import { markOrderWaitingForParts } from '../../database/repositories/orderTransitions';
import { neededPartSchema } from '../../domain/forms/orderStatusForms';
import type { Order } from '../../domain/records';
import { useStatusFeedback } from '../../hooks/orderCard/useStatusFeedback';
import { useForm } from '../../hooks/useForm';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextField';

interface NeededPartSheetProps {
  order: Order;
  /** `edit` changes only the part and leaves the status as it is. */
  mode: 'startWaiting' | 'edit';
  onClose: () => void;
}

export function NeededPartSheet({ order, mode, onClose }: NeededPartSheetProps): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showToast } = useToast();
  const showStatusFeedback = useStatusFeedback();

  const form = useForm({
    initialValues: { neededPart: order.neededPart ?? '' },
    schema: neededPartSchema,
    onSubmit: async ({ neededPart }) => {
      if (mode === 'edit') {
        await updateOrder(database, order.id, { neededPart });
        showToast(t('common.saved'));
      } else {
        await markOrderWaitingForParts(database, order.id, neededPart);
        showStatusFeedback('waiting_parts');
      }
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t('orderCard.neededPart.title')} onClose={onClose}>
      <TextField
        name="neededPart"
        label={t('orderCard.neededPart.label')}
        placeholder={t('orderCard.neededPart.placeholder')}
        hint={t('orderCard.neededPart.hint')}
      />
    </FormSheet>
  );
}
