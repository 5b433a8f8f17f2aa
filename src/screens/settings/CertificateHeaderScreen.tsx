import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LetterheadPreview } from '../../components/settings/LetterheadPreview';
import { ReadOnlyNotice } from '../../components/settings/ReadOnlyNotice';
import { OfflineNotice } from '../../components/sync/OfflineNotice';
import { Card } from '../../components/ui/Card';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { TextField } from '../../components/ui/form/TextField';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollContent } from '../../components/ui/layout/ScrollContent';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { useToast } from '../../context/ToastContext';
import { certificateHeaderSchema } from '../../domain/forms/settingsForms';
import { useIsOwner } from '../../hooks/account/useIsOwner';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useWorkspaceActions } from '../../hooks/account/useWorkspaceActions';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useForm } from '../../hooks/useForm';

export function CertificateHeaderScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const { certificateHeader } = useWorkspace();

  if (isOwner) return <HeaderEditor />;
  return (
    <Screen header={<StackHeader title={t('settings.header.title')} />}>
      <ScrollContent>
        <ReadOnlyNotice />
        <LetterheadPreview headerText={certificateHeader} />
      </ScrollContent>
    </Screen>
  );
}

function HeaderEditor(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const workspace = useWorkspace();
  const { updateWorkspace } = useWorkspaceActions();
  const { showToast } = useToast();
  const form = useForm({
    initialValues: { certificateHeader: workspace.certificateHeader },
    schema: certificateHeaderSchema,
    onSubmit: async ({ certificateHeader }) => {
      await updateWorkspace({ certificateHeader: certificateHeader ?? '' });
      navigation.goBack();
      showToast(t('common.saved'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.header.title')}
      backKind="back"
      isSubmitDisabled={!isOnline}
    >
      <OfflineNotice />
      <Card>
        <TextField
          multiline
          name="certificateHeader"
          label={t('settings.header.label')}
          placeholder={t('settings.header.placeholder')}
          hint={t('settings.header.hint')}
          style={styles.input}
        />
      </Card>
      <LetterheadPreview headerText={form.values.certificateHeader} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 112 },
});
