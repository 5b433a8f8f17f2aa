import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCompletionDate } from '../../domain/orderCompletion';
import type { Order } from '../../domain/records';
import { calculateWarranty } from '../../domain/warranty';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { WarrantyTermField } from '../warranty/WarrantyTermField';

interface WarrantyCardProps {
  order: Order;
}

export function WarrantyCard({ order }: WarrantyCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const [{ value: warrantyMonths }] = useField<number>('warrantyMonths');
  const { warrantyUntil } = calculateWarranty(getCompletionDate(order, new Date()), warrantyMonths);
  const detail = warrantyUntil
    ? t('finishOrder.warranty.until', { date: formatLongDate(warrantyUntil) })
    : undefined;

  return (
    <Card title={t('labels.field.warranty')} detail={detail}>
      <WarrantyTermField name="warrantyMonths" />
    </Card>
  );
}
