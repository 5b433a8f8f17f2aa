import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiagnosedAppliance } from '../../domain/assistant';
import { applianceSchema } from '../../domain/forms/applianceForm';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { ApplianceCategoryField } from '../appliance/ApplianceCategoryField';
import { BrandAndModelFields } from '../appliance/BrandAndModelFields';
import { getApplianceIcon } from '../ui/applianceIcon';
import { FormSheet } from '../ui/form/FormSheet';
import { PickerButton } from '../ui/form/PickerButton';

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
        label={t('labels.field.appliance')}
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
      title={t('labels.field.appliance')}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <ApplianceCategoryField />
      <BrandAndModelFields />
    </FormSheet>
  );
}
