import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui/form/TextField';

interface EmailFieldProps {
  label?: string;
  hint?: string;
}

export function EmailField({ label, hint }: EmailFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      icon="email-outline"
      label={label ?? t('account.fields.email')}
      hint={hint}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
