import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { previewRemainingStock } from '../../domain/forms/lineItemForm';
import { useFormat } from '../../hooks/useFormat';
import { usePartQuery } from '../../store/queries/partQueries';
import { Notice } from '../ui/Notice';

interface StockShortageNoticeProps {
  partId: string;
  /** What the edited line item has already taken from stock. */
  usedMilli?: number;
}

/** Warns when the form's quantity would leave the part's stock negative. */
export function StockShortageNotice({
  partId,
  usedMilli = 0,
}: StockShortageNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const [{ value: quantityText }] = useField<string>('qtyMilli');
  const { currentData: part } = usePartQuery(partId);
  if (!part) return null;

  const remainingMilli = previewRemainingStock(part.stockMilli, usedMilli, quantityText);
  if (remainingMilli >= 0) return null;
  return (
    <Notice
      tone="warning"
      icon="alert"
      message={t('lineItems.stockShortage', { quantity: formatQuantity(remainingMilli) })}
    />
  );
}
