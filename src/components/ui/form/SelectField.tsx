import { type ReactElement, useState } from 'react';

import { type DescribedOption, OptionSheet } from '../overlay/OptionSheet';
import { type ConnectedProps, connectField } from './connectField';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Value> extends ConnectedProps<Value> {
  label: string;
  hint?: string;
  placeholder?: string;
  options: readonly DescribedOption<Value>[];
}

export const SelectField = connectField(function SelectField<Value extends string | number | null>({
  name,
  label,
  hint,
  placeholder,
  options,
  field: { value, setValue },
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <Field name={name} label={label} hint={hint}>
      <PickerButton
        label={label}
        value={selectedOption?.label ?? null}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
});
