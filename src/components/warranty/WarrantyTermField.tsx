import { union } from 'es-toolkit';
import { useField } from 'formik';
import type { ReactElement } from 'react';

import { useWarrantyLabel } from '../../hooks/order/useWarrantyLabel';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/form/Field';

interface WarrantyTermFieldProps {
  /** The form value, in months. */
  name: string;
  hint?: string;
}

const COMMON_TERMS_MONTHS = [0, 1, 3, 6, 12];

/** Unlike `ChipField` it stays on one line, which keeps the signature pad below it in view. */
export function WarrantyTermField({ name, hint }: WarrantyTermFieldProps): ReactElement {
  const getWarrantyLabel = useWarrantyLabel();
  const [{ value }, { initialValue = 0 }, { setValue }] = useField<number>(name);

  return (
    <Field name={name} hint={hint}>
      <ChipRow>
        {union(COMMON_TERMS_MONTHS, [initialValue]).map((months) => (
          <Chip
            key={months}
            label={getWarrantyLabel(months)}
            isSelected={months === value}
            onPress={() => setValue(months)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
