import type { FormikContextType } from 'formik';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { planReturnVisit, updateOrder } from '../../database/repositories/orders';
import { requiredVisitSchema } from '../../domain/forms/visitForm';
import type { Order } from '../../domain/records';
import { NO_VISIT, toVisitSelection, type VisitSelection } from '../../domain/visit';
import { useForm } from '../useForm';
import { useFormat } from '../useFormat';
import { useHaptics } from '../useHaptics';

export type ScheduleMode = 'schedule' | 'reschedule' | 'returnVisit';

export function useScheduleVisitForm(
  order: Order,
  mode: ScheduleMode,
  onSaved: () => void,
): FormikContextType<VisitSelection> {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const database = useDatabase();
  const { showToast } = useToast();
  const { playSuccess } = useHaptics();
  const saveVisit = mode === 'returnVisit' ? planReturnVisit : updateOrder;

  return useForm({
    initialValues: mode === 'reschedule' ? toVisitSelection(order) : NO_VISIT,
    schema: requiredVisitSchema,
    onSubmit: async ({ visitStart, visitEnd }) => {
      await saveVisit(database, order.id, { visitStart, visitEnd });
      playSuccess();
      showToast(t('visit.saved', { time: formatDateTime(visitStart) }));
      onSaved();
    },
  });
}
