import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { type ScheduleMode, useScheduleVisitForm } from '../../hooks/visit/useScheduleVisitForm';
import { FormSheet } from '../ui/form/FormSheet';
import { Notice } from '../ui/Notice';
import { VisitFields } from './VisitFields';

interface ScheduleVisitSheetProps {
  order: Order;
  mode: ScheduleMode;
  onClose: () => void;
}

export function ScheduleVisitSheet({
  order,
  mode,
  onClose,
}: ScheduleVisitSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatVisit } = useFormat();
  const form = useScheduleVisitForm(order, mode, onClose);

  return (
    // The sheet holds no typed text, so it closes without a question.
    <FormSheet
      form={form}
      title={t(`visit.title.${mode}`)}
      hasUnsavedChanges={false}
      onClose={onClose}
    >
      {mode === 'returnVisit' && order.visitStart !== null && (
        <Notice
          tone="neutral"
          icon="history"
          title={formatVisit(order.visitStart, order.visitEnd)}
          message={t('visit.earlierVisitKept')}
        />
      )}
      <VisitFields
        assignedTo={order.assignedTo}
        orderId={mode === 'returnVisit' ? undefined : order.id}
      />
    </FormSheet>
  );
}
