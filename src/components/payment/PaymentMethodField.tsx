import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PAYMENT_METHODS } from '../../domain/enumerations';
import { SegmentedField } from '../ui/form/SegmentedField';

/** Edits the form value `method`. */
export function PaymentMethodField(): ReactElement {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`labels.paymentMethod.${value}`),
  }));
  return <SegmentedField name="method" label={t('payments.method')} options={options} />;
}
