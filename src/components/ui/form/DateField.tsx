import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { toCalendarDate } from '../../../domain/dates';
import { type ConnectedProps, connectField } from './connectField';
import { DateTimeButton } from './DateTimeButton';
import { Field } from './Field';

interface DateFieldProps extends ConnectedProps<string> {
  label: string;
}

/** The form value is a calendar date, `YYYY-MM-DD`. */
export const DateField = connectField(function DateField({
  name,
  label,
  field: { value, setValue },
}: DateFieldProps): ReactElement {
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
});
