import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderWithRelations } from '../../database/repositories/orderRelations';
import { useMemberName } from '../../hooks/member/useMemberName';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { SummaryRow } from '../ui/SummaryRow';

interface DetailsSectionProps {
  details: OrderWithRelations;
}

export function DetailsSection({
  details: { order, appliance, earlierVisits },
}: DetailsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatVisit } = useFormat();
  const getMemberName = useMemberName();
  const { assignedTo, createdAt, visitStart, visitEnd, statusChangedAt, warrantyUntil } = order;
  const isDone = order.status === 'done';
  const warrantyText =
    warrantyUntil === null
      ? t('orderCard.warranty.none')
      : t('orderCard.warranty.term', {
          count: order.warrantyMonths,
          date: formatDate(warrantyUntil),
        });

  return (
    <>
      <SectionHeader title={t('orderCard.details.title')} />
      <Card>
        <SummaryRow
          label={t('labels.field.assignee')}
          value={assignedTo === null ? t('visit.unassigned') : getMemberName(assignedTo)}
        />
        <SummaryRow label={t('orderCard.details.received')} value={formatDateTime(createdAt)} />
        {earlierVisits.map((visit) => (
          <SummaryRow
            key={visit.id}
            label={t('orderCard.details.earlierVisit')}
            value={formatVisit(visit.visitStart, visit.visitEnd)}
          />
        ))}
        {visitStart !== null && (
          <SummaryRow
            label={t('orderCard.details.visit')}
            value={formatVisit(visitStart, visitEnd)}
          />
        )}
        {isDone && statusChangedAt !== null && (
          <SummaryRow
            label={t('orderCard.details.completed')}
            value={formatDateTime(statusChangedAt)}
          />
        )}
        {isDone && <SummaryRow label={t('labels.field.warranty')} value={warrantyText} />}
        {appliance?.serial ? (
          <SummaryRow label={t('labels.field.serial')} value={appliance.serial} />
        ) : null}
      </Card>
    </>
  );
}
