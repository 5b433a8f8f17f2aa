import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useRuntime } from '../../context/RuntimeContext';
import { getQueueSummary } from '../../database/repositories/pendingChanges';
import { joinText } from '../../domain/text';
import { deleteAccount, leaveWorkspace } from '../../services/account/signOut';
import { getWorkspace } from '../../services/api/workspaceApi';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useUserId } from './useUserId';

interface AccountRemoval {
  leave: AsyncAction;
  deletion: AsyncAction;
}

/** Leaving the workspace and deleting the account, each after its confirmation. */
export function useAccountRemoval(): AccountRemoval {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const userId = useUserId();

  async function offerOwnershipTransfer(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.transferFirst.title'),
      message: t('account.transferFirst.message'),
      confirmLabel: t('account.transferFirst.confirm'),
    });
    if (isConfirmed) navigation.navigate('Members');
  }

  async function confirmRemoval(kind: keyof AccountRemoval): Promise<boolean> {
    // The workspace is deleted with its last member, so a stale member list would mislead.
    const { name, ownerId, members } = await getWorkspace(runtime.apiClient);
    const isLastMember = members.length === 1;
    if (ownerId === userId && !isLastMember) {
      await offerOwnershipTransfer();
      return false;
    }

    const { unsyncedCount } = await getQueueSummary(runtime.database);
    const unsyncedWarning =
      unsyncedCount > 0 &&
      `${t('account.unsynced.count', { count: unsyncedCount })}. ${t('account.unsynced.warning')}`;
    return requestConfirmation({
      title: t(`account.${kind}.title`, { name }),
      message: isLastMember
        ? t('account.lastMember.message')
        : joinText([t(`account.${kind}.message`), unsyncedWarning], '\n\n'),
      confirmLabel: isLastMember ? t('account.lastMember.confirm') : t(`account.${kind}.confirm`),
      isDestructive: true,
    });
  }

  return {
    leave: useAsyncAction(async () => {
      if (await confirmRemoval('leave')) await leaveWorkspace(runtime, userId);
    }),
    deletion: useAsyncAction(async () => {
      if (await confirmRemoval('deletion')) await deleteAccount(runtime);
    }),
  };
}
