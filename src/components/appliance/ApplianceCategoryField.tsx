import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplianceCategory } from '../../domain/enumerations';
import { ApplianceCategoryPicker } from '../ui/ApplianceCategoryPicker';
import { Field } from '../ui/form/Field';

/** Edits the form value `category`. */
export function ApplianceCategoryField(): ReactElement {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<ApplianceCategory | null>('category');

  return (
    <Field name="category" label={t('clients.appliance.category')}>
      <ApplianceCategoryPicker value={value} onChange={setValue} />
    </Field>
  );
}
