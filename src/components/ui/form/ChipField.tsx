import { useField } from 'formik';
import type { ReactElement } from 'react';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import type { IconName } from '../Icon';
import type { Option } from '../SegmentedControl';
import { Field } from './Field';

interface ChipOption<Value> extends Option<Value> {
  icon?: IconName;
}

interface ChipFieldProps<Value> {
  name: string;
  label?: string;
  hint?: string;
  options: readonly ChipOption<Value>[];
  isStretched?: boolean;
}

export function ChipField<Value extends string | number | null>({
  options,
  isStretched,
  ...fieldProps
}: ChipFieldProps<Value>): ReactElement {
  const [{ value }, , { setValue }] = useField<Value>(fieldProps.name);
  return (
    <Field {...fieldProps}>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            isStretched={isStretched}
            onPress={() => setValue(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
