import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit/object/pick';
import type { FormikContextType } from 'formik';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { useConfirm } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { getChangedFields } from '../../domain/changedFields';
import { workspaceSettingsSchema } from '../../domain/forms/settingsForms';
import { createNumberFormatter } from '../../i18n/numberFormatter';
import { useWorkspace } from '../account/useWorkspace';
import { useWorkspaceActions } from '../account/useWorkspaceActions';
import { useForm } from '../useForm';
import { useFormat } from '../useFormat';
import { useLanguage } from '../useLanguage';

type WorkspaceSettings = InferType<typeof workspaceSettingsSchema>;

const EXAMPLE_AMOUNT_MINOR = 150_000;

export function useWorkspaceSettingsForm(): FormikContextType<WorkspaceSettings> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const workspace = useWorkspace();
  const { updateWorkspace } = useWorkspaceActions();
  const { formatMoney } = useFormat();
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();

  function confirmCurrency(currency: string): Promise<boolean> {
    return requestConfirmation({
      title: t('settings.workspace.currencyChange.title', { currency }),
      message: t('settings.workspace.currencyChange.message', {
        before: formatMoney(EXAMPLE_AMOUNT_MINOR),
        after: createNumberFormatter(language, currency).formatMoney(EXAMPLE_AMOUNT_MINOR),
      }),
      confirmLabel: t('settings.workspace.currencyChange.confirm'),
    });
  }

  const form = useForm<WorkspaceSettings, WorkspaceSettings>({
    initialValues: pick(workspace, ['name', 'currency', 'country', 'defaultWarrantyMonths']),
    schema: workspaceSettingsSchema,
    onSubmit: async (settings) => {
      const changes = getChangedFields(form.initialValues, settings);
      if (changes.currency && !(await confirmCurrency(changes.currency))) return;
      if (Object.keys(changes).length > 0) await updateWorkspace(changes);
      navigation.goBack();
      showToast(t('common.saved'));
    },
  });
  return form;
}
