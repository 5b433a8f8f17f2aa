import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../ui/form/AmountField';
import { FieldRow } from '../ui/form/FieldRow';
import { QuantityField } from '../ui/form/QuantityField';

export function QuantityAndPriceFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <QuantityField name="qtyMilli" label={t('lineItems.quantity')} />
      <AmountField name="unitPriceMinor" label={t('lineItems.price')} />
    </FieldRow>
  );
}
