import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiagnosedAppliance } from '../../domain/assistant';
import { applianceSchema } from '../../domain/forms/applianceForm';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { ApplianceCategoryPicker } from '../ui/ApplianceCategoryPicker';
import { getApplianceIcon } from '../ui/applianceIcon';
import { Field } from '../ui/form/Field';
import { FieldRow } from '../ui/form/FieldRow';
import { FormSheet } from '../ui/form/FormSheet';
import { PickerButton } from '../ui/form/PickerButton';
import { TextField } from '../ui/form/TextField';

interface AppliancePickerButtonProps {
  appliance: DiagnosedAppliance | null;
  onChange: (appliance: DiagnosedAppliance) => void;
}

interface AppliancePickerSheetProps extends AppliancePickerButtonProps {
  onClose: () => void;
}

const diagnosedApplianceSchema = applianceSchema.omit(['serial']);

export function AppliancePickerButton({
  appliance,
  onChange,
}: AppliancePickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatApplianceName } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PickerButton
        icon={getApplianceIcon(appliance?.category)}
        label={t('assistant.appliance.title')}
        value={appliance && formatApplianceName(appliance)}
        placeholder={t('assistant.appliance.placeholder')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AppliancePickerSheet
          appliance={appliance}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function AppliancePickerSheet({
  appliance,
  onChange,
  onClose,
}: AppliancePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: {
      category: appliance?.category ?? null,
      brand: appliance?.brand ?? '',
      model: appliance?.model ?? '',
    },
    schema: diagnosedApplianceSchema,
    onSubmit: async (fields) => {
      onChange(fields);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('assistant.appliance.title')}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <Field name="category" label={t('assistant.appliance.category')}>
        <ApplianceCategoryPicker
          value={form.values.category}
          onChange={(category) => form.setFieldValue('category', category)}
        />
      </Field>
      <FieldRow>
        <TextField
          name="brand"
          label={t('assistant.appliance.brand')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          name="model"
          label={t('assistant.appliance.model')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
    </FormSheet>
  );
}
