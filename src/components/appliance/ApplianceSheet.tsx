import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { insertRecord, updateRecord } from '../../database/recordWrites';
import { getChangedFields } from '../../domain/changedFields';
import { applianceSchema, toApplianceFormValues } from '../../domain/forms/applianceForm';
import type { Appliance } from '../../domain/records';
import { useForm } from '../../hooks/useForm';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { FormSheet } from '../ui/form/FormSheet';
import { IdentifierField } from '../ui/form/IdentifierField';
import { ApplianceCategoryField } from './ApplianceCategoryField';
import { BrandAndModelFields } from './BrandAndModelFields';

interface ApplianceSheetProps {
  clientId: string;
  /** Null adds a new appliance. */
  appliance: Appliance | null;
  onClose: () => void;
}

export function ApplianceSheet({
  clientId,
  appliance,
  onClose,
}: ApplianceSheetProps): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showToast } = useToast();
  const deleteAppliance = useRecordDeletion('appliances', {
    message: t('clients.appliance.deleted'),
    onDeleted: onClose,
  });

  const form = useForm({
    initialValues: toApplianceFormValues(appliance),
    schema: applianceSchema,
    onSubmit: async (fields) => {
      if (appliance) {
        await updateRecord(
          database,
          'appliances',
          appliance.id,
          getChangedFields(appliance, fields),
        );
      } else {
        await insertRecord(database, 'appliances', { ...fields, clientId });
      }
      showToast(t('clients.appliance.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(appliance ? 'clients.appliance.editTitle' : 'clients.appliance.newTitle')}
      destructiveAction={
        appliance
          ? { label: t('common.delete'), onPress: () => deleteAppliance(appliance.id) }
          : undefined
      }
      onClose={onClose}
    >
      <ApplianceCategoryField />
      <BrandAndModelFields />
      <IdentifierField name="serial" label={t('labels.field.serial')} />
    </FormSheet>
  );
}
