import type { ReactElement } from 'react';

import { type Option, SegmentedControl } from '../SegmentedControl';
import { type ConnectedProps, connectField } from './connectField';
import { Field } from './Field';

interface SegmentedFieldProps<Value> extends ConnectedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
}

export const SegmentedField = connectField(function SegmentedField<Value extends string>({
  name,
  label,
  options,
  field: { value, setValue },
}: SegmentedFieldProps<Value>): ReactElement {
  return (
    <Field name={name} label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
    </Field>
  );
});
