import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export function PhoneField(props: TextFieldProps): ReactElement {
  // Autofill would offer the user's own number, and this is a client's.
  return <TextField icon="phone-outline" inputMode="tel" autoComplete="off" {...props} />;
}
