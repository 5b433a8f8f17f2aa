import { union } from 'es-toolkit';
import { useField } from 'formik';
import type { ReactElement } from 'react';

import { useWarrantyLabel } from '../../hooks/order/useWarrantyLabel';
import { ChipField } from '../ui/form/ChipField';

interface WarrantyTermFieldProps {
  /** The form value, in months. */
  name: string;
  label?: string;
  hint?: string;
}

const COMMON_TERMS_MONTHS = [0, 1, 3, 6, 12];

export function WarrantyTermField(fieldProps: WarrantyTermFieldProps): ReactElement {
  const getWarrantyLabel = useWarrantyLabel();
  const [, { initialValue = 0 }] = useField<number>(fieldProps.name);
  const options = union(COMMON_TERMS_MONTHS, [initialValue]).map((value) => ({
    value,
    label: getWarrantyLabel(value),
  }));
  return <ChipField {...fieldProps} options={options} />;
}
