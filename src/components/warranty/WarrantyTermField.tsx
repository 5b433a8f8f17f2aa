import { union } from 'es-toolkit';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWarrantyLabel } from '../../hooks/order/useWarrantyLabel';
import { Field } from '../ui/form/Field';
import { SegmentedControl } from '../ui/SegmentedControl';

interface WarrantyTermFieldProps {
  /** The form value, in months. */
  name: string;
  hint?: string;
}

const COMMON_TERMS_MONTHS = [0, 1, 3, 6, 12];

export function WarrantyTermField({ name, hint }: WarrantyTermFieldProps): ReactElement {
  const { t } = useTranslation();
  const getWarrantyLabel = useWarrantyLabel();
  const [{ value }, { initialValue = 0 }, { setValue }] = useField<number>(name);
  const options = union(COMMON_TERMS_MONTHS, [initialValue]).map((months) => ({
    value: String(months),
    label: getWarrantyLabel(months),
  }));

  return (
    <Field name={name} hint={hint}>
      <SegmentedControl
        label={t('finishJob.warranty.title')}
        options={options}
        value={String(value)}
        onChange={(months) => setValue(Number(months))}
      />
    </Field>
  );
}
