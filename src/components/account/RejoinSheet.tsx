import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { joinRequestSchema } from '../../domain/forms/accountForms';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useIsOwner } from '../../hooks/account/useIsOwner';
import { useUserId } from '../../hooks/account/useUserId';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useMemberName } from '../../hooks/member/useMemberName';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { recreateWorkspace, rejoinWorkspace } from '../../services/account/workspaceSetup';
import { AppText } from '../ui/AppText';
import { FormSheet } from '../ui/form/FormSheet';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/overlay/Sheet';
import { RowGroup } from '../ui/RowGroup';
import { JoinWorkspaceFields } from '../workspace/JoinWorkspaceFields';
import { RecoverAccountSheet } from './RecoverAccountSheet';

interface RejoinSheetProps {
  onClose: () => void;
}

export function RejoinSheet({ onClose }: RejoinSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useToast();
  const workspace = useWorkspace();
  const userId = useUserId();
  const getMemberName = useMemberName();
  const isOwner = useIsOwner();
  const [method, setMethod] = useState<'email' | 'inviteCode' | null>(null);
  const displayName = getMemberName(userId);

  function handleRejoined(): void {
    onClose();
    showToast(t('account.rejoin.done'));
  }

  const recreation = useAsyncAction(() =>
    recreateWorkspace(runtime, workspace, displayName).then(handleRejoined),
  );
  const form = useAccountForm({
    initialValues: { inviteCode: '', displayName },
    schema: joinRequestSchema,
    onSubmit: (request) => rejoinWorkspace(runtime, request).then(handleRejoined),
  });

  if (method === 'email') return <RecoverAccountSheet onClose={onClose} />;
  if (method === 'inviteCode') {
    return (
      <FormSheet
        form={form}
        title={t('account.rejoin.byCode')}
        submitLabel={t('account.rejoin.submit')}
        onClose={onClose}
      >
        <JoinWorkspaceFields />
      </FormSheet>
    );
  }
  return (
    <Sheet title={t('account.rejoin.title')} onClose={onClose}>
      <AppText variant="secondary" color="textSecondary">
        {t('account.rejoin.message', { name: workspace.name })}
      </AppText>
      <RowGroup isPlain>
        <ListRow
          hasChevron
          icon="email-outline"
          title={t('account.rejoin.byEmail')}
          subtitle={t('account.rejoin.byEmailHint')}
          onPress={() => setMethod('email')}
        />
        <ListRow
          hasChevron
          icon="key-outline"
          title={t('account.rejoin.byCode')}
          subtitle={t('account.rejoin.byCodeHint')}
          onPress={() => setMethod('inviteCode')}
        />
        {isOwner && (
          <ListRow
            hasChevron
            icon="backup-restore"
            title={t('account.rejoin.recreate')}
            subtitle={t('account.rejoin.recreateHint')}
            disabled={recreation.isRunning}
            onPress={recreation.run}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
