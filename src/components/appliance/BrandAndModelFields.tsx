import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../ui/form/FieldRow';
import { IdentifierField } from '../ui/form/IdentifierField';
import { TextField } from '../ui/form/TextField';

export function BrandAndModelFields(): ReactElement {
  const { t } = useTranslation();

  return (
    <FieldRow>
      <TextField
        name="brand"
        label={t('labels.field.brand')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <IdentifierField name="model" label={t('labels.field.model')} />
    </FieldRow>
  );
}
