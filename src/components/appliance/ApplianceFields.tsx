import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplianceCategory } from '../../domain/enumerations';
import { ApplianceCategoryPicker } from '../ui/ApplianceCategoryPicker';
import { Field } from '../ui/form/Field';
import { FieldRow } from '../ui/form/FieldRow';
import { TextField } from '../ui/form/TextField';

/** The inputs of a form whose values include `ApplianceFormValues`. */
export function ApplianceFields(): ReactElement {
  const { t } = useTranslation();
  const [{ value: category }, , { setValue: setCategory }] = useField<ApplianceCategory | null>(
    'category',
  );
  return (
    <>
      <Field name="category" label={t('clients.appliance.category')}>
        <ApplianceCategoryPicker value={category} onChange={setCategory} />
      </Field>
      <FieldRow>
        <TextField
          name="brand"
          label={t('clients.appliance.brand')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          name="model"
          label={t('clients.appliance.model')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <TextField
        name="serial"
        label={t('clients.appliance.serial')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
