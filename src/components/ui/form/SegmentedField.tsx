import { useField } from 'formik';
import type { ReactElement } from 'react';

import { type Option, SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';

interface SegmentedFieldProps<Value> {
  name: string;
  label: string;
  options: readonly Option<Value>[];
}

export function SegmentedField<Value extends string>({
  name,
  label,
  options,
}: SegmentedFieldProps<Value>): ReactElement {
  const [{ value }, , { setValue }] = useField<Value>(name);
  return (
    <Field name={name} label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
    </Field>
  );
}
