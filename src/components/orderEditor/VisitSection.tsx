import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_VISIT } from '../../domain/visit';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import type { Action } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipField } from '../ui/form/ChipField';
import { TextField } from '../ui/form/TextField';
import { VisitFields } from '../visit/VisitFields';
import type { SetValues } from './orderFormSetters';

interface VisitSectionProps {
  orderId?: string;
  assignedTo: string | null;
  hasVisit: boolean;
  setValues: SetValues;
}

export const VisitSection = memo(function VisitSection({
  orderId,
  assignedTo,
  hasVisit,
  setValues,
}: VisitSectionProps): ReactElement {
  const { t } = useTranslation();
  const { members } = useWorkspace();
  const clearAction: Action = {
    label: t('orderEditor.clearVisit'),
    onPress: () => setValues((values) => ({ ...values, ...NO_VISIT })),
  };
  const assigneeOptions = [
    ...members.map((member) => ({ value: member.userId, label: member.displayName })),
    { value: null, label: t('visit.unassigned') },
  ];

  return (
    <Card title={t('orderEditor.whenAndWhere')} action={hasVisit ? clearAction : undefined}>
      <VisitFields assignedTo={assignedTo} orderId={orderId} />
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
});
