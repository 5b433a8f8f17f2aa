import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailCodeSheet } from '../../components/account/EmailCodeSheet';
import { RecoverAccountSheet } from '../../components/account/RecoverAccountSheet';
import { OfflineNotice } from '../../components/sync/OfflineNotice';
import { Card } from '../../components/ui/Card';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { CreateWorkspaceFields } from '../../components/workspace/CreateWorkspaceFields';
import { JoinWorkspaceFields } from '../../components/workspace/JoinWorkspaceFields';
import { useRuntime } from '../../context/RuntimeContext';
import { DEFAULT_CURRENCY } from '../../domain/currencies';
import {
  newWorkspaceSchema,
  joinRequestSchema,
  type CreateWorkspaceOutput,
  type JoinWorkspaceOutput,
} from '../../domain/forms/accountForms';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useWorkspaceCreation } from '../../hooks/account/useWorkspaceCreation';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { joinWorkspace } from '../../services/account/workspaceSetup';

const MODES = ['create', 'join'] as const;
const INITIAL_VALUES = {
  name: '',
  displayName: '',
  currency: DEFAULT_CURRENCY,
  email: '',
  inviteCode: '',
};

export function WorkspaceSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const signOut = useSignOut();
  const confirmDiscard = useConfirmDiscard();
  const { startCreation, codePrompt } = useWorkspaceCreation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('create');
  const [isRecoveryOpen, setIsRecoveryOpen] = useState(false);

  const form = useAccountForm<typeof INITIAL_VALUES, CreateWorkspaceOutput | JoinWorkspaceOutput>({
    initialValues: INITIAL_VALUES,
    schema: mode === 'create' ? newWorkspaceSchema : joinRequestSchema,
    onSubmit: (output) =>
      'inviteCode' in output ? joinWorkspace(runtime, output) : startCreation(output),
  });

  async function handleBack(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) await signOut.run();
  }

  return (
    <FormScreen
      form={form}
      title={t('account.setup.title')}
      submitLabel={t(`account.setup.${mode}`)}
      hasUnsavedChanges={false}
      backKind="back"
      onBack={handleBack}
    >
      <OfflineNotice message={t('account.needsInternet')} />
      <Notice
        icon="account-key-outline"
        title={t('account.setup.recover')}
        onPress={() => setIsRecoveryOpen(true)}
      />
      <Card>
        <SegmentedControl
          label={t('account.setup.modeLabel')}
          options={MODES.map((value) => ({ value, label: t(`account.setup.mode.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'create' ? <CreateWorkspaceFields /> : <JoinWorkspaceFields />}
      </Card>
      {codePrompt && <EmailCodeSheet {...codePrompt} />}
      {isRecoveryOpen && <RecoverAccountSheet onClose={() => setIsRecoveryOpen(false)} />}
    </FormScreen>
  );
}
