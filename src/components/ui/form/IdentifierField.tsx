import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

/** For a model, a serial number, a SKU or an error code, which autocorrection would damage. */
export function IdentifierField(props: TextFieldProps): ReactElement {
  return <TextField autoCapitalize="characters" autoCorrect={false} {...props} />;
}
