import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui/form/TextField';

export function DisplayNameField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayName"
      label={t('account.fields.displayName')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
