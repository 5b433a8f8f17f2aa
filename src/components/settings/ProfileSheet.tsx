import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { profileSchema } from '../../domain/forms/settingsForms';
import { useWorkspaceActions } from '../../hooks/account/useWorkspaceActions';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useForm } from '../../hooks/useForm';
import { OfflineNotice } from '../sync/OfflineNotice';
import { FormSheet } from '../ui/form/FormSheet';
import { DisplayNameField } from '../workspace/DisplayNameField';

interface ProfileSheetProps {
  displayName: string;
  onClose: () => void;
}

export function ProfileSheet({ displayName, onClose }: ProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { updateDisplayName } = useWorkspaceActions();
  const { showToast } = useToast();
  const form = useForm({
    initialValues: { displayName },
    schema: profileSchema,
    onSubmit: async (profile) => {
      await updateDisplayName(profile.displayName);
      onClose();
      showToast(t('common.saved'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('settings.profile.title')}
      isSubmitDisabled={!isOnline}
      onClose={onClose}
    >
      <OfflineNotice />
      <DisplayNameField hint={t('settings.profile.nameHint')} />
    </FormSheet>
  );
}
