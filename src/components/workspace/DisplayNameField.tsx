import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui/form/TextField';

interface DisplayNameFieldProps {
  hint?: string;
}

export function DisplayNameField({ hint }: DisplayNameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayName"
      icon="account-outline"
      label={t('account.fields.displayName')}
      hint={hint}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
