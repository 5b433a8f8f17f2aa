import { parseISO } from 'date-fns/parseISO';
import { useField } from 'formik';
import type { ReactElement } from 'react';

import { toCalendarDate } from '../../../domain/dates';
import { DateTimeButton } from './DateTimeButton';
import { Field } from './Field';

interface DateFieldProps {
  name: string;
  label: string;
}

/** The form value is a calendar date, `YYYY-MM-DD`. */
export function DateField({ name, label }: DateFieldProps): ReactElement {
  const [{ value }, , { setValue }] = useField<string>(name);
  return (
    <Field name={name} label={label}>
      <DateTimeButton
        label={label}
        mode="date"
        value={parseISO(value)}
        onChange={(date) => setValue(toCalendarDate(date))}
      />
    </Field>
  );
}
