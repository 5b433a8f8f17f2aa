import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderFormValues } from '../../domain/forms/orderForm';
import { NO_VISIT } from '../../domain/visit';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import type { Action } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipField } from '../ui/form/ChipField';
import { TextField } from '../ui/form/TextField';
import { VisitFields } from '../visit/VisitFields';

interface VisitSectionProps {
  orderId?: string;
}

export function VisitSection({ orderId }: VisitSectionProps): ReactElement {
  const { t } = useTranslation();
  const { members } = useWorkspace();
  const { values, setValues } = useFormikContext<OrderFormValues>();
  const clearAction: Action = {
    label: t('orderEditor.clearVisit'),
    onPress: () => setValues({ ...values, ...NO_VISIT }),
  };
  const assigneeOptions = [
    ...members.map((member) => ({ value: member.userId, label: member.displayName })),
    { value: null, label: t('visit.unassigned') },
  ];

  return (
    <Card
      title={t('orderEditor.whenAndWhere')}
      action={values.visitDate === null ? undefined : clearAction}
    >
      <VisitFields assignedTo={values.assignedTo} orderId={orderId} />
      <TextField
        name="address"
        label={t('labels.field.address')}
        placeholder={t('orderEditor.address.placeholder')}
        icon="map-marker-outline"
      />
      {members.length > 1 && (
        <ChipField name="assignedTo" label={t('labels.field.assignee')} options={assigneeOptions} />
      )}
    </Card>
  );
}
