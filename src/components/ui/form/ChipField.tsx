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
  /** Keeps the chips on one line that scrolls, instead of wrapping them. */
  isScrollable?: boolean;
}

export const ChipField = connectField(function ChipField<Value extends string | number | null>({
  options,
  isScrollable = false,
  field: { value, setValue },
  ...fieldProps
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipRow wrap={!isScrollable}>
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
