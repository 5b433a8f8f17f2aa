import type { ReactElement } from 'react';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import type { IconName } from '../Icon';
import type { Option } from '../SegmentedControl';
import { type ConnectedProps, connectField } from './connectField';
import { Field } from './Field';

interface ChipOption<Value> extends Option<Value> {
  icon?: IconName;
}

interface ChipFieldProps<Value> extends ConnectedProps<Value> {
  label?: string;
  hint?: string;
  options: readonly ChipOption<Value>[];
}

export const ChipField = connectField(function ChipField<Value extends string | number | null>({
  options,
  field: { value, setValue },
  ...fieldProps
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => setValue(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
});
