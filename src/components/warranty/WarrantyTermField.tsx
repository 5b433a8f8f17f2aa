import { union } from 'es-toolkit/array/union';
import { useField } from 'formik';
import type { ReactElement } from 'react';

import { useWarrantyLabel } from '../../hooks/warranty/useWarrantyLabel';
import { ChipField } from '../ui/form/ChipField';

interface WarrantyTermFieldProps {
  /** The form value, in months. */
  name: string;
  hint?: string;
}

const COMMON_TERMS_MONTHS = [0, 1, 3, 6, 12];

export function WarrantyTermField({ name, hint }: WarrantyTermFieldProps): ReactElement {
  const getWarrantyLabel = useWarrantyLabel();
  const [, { initialValue = 0 }] = useField<number>(name);
  const options = union(COMMON_TERMS_MONTHS, [initialValue]).map((months) => ({
    value: months,
    label: getWarrantyLabel(months),
  }));

  return <ChipField name={name} hint={hint} options={options} />;
}
