import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import type { Member } from '../../services/api/types';
import { useWorkspaceActions } from '../account/useWorkspaceActions';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';

type MemberActionName = 'removeMember' | 'transferOwnership';

/** Runs one of the owner's actions on a member, after a confirmation. */
export function useMemberAction(): AsyncAction<[MemberActionName, Member]> {
  const { t } = useTranslation();
  const workspaceActions = useWorkspaceActions();
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();

  return useAsyncAction(
    async (actionName: MemberActionName, { userId, displayName: name }: Member) => {
      const isConfirmed = await requestConfirmation({
        title: t(`settings.members.${actionName}.title`, { name }),
        message: t(`settings.members.${actionName}.message`),
        confirmLabel: t(`settings.members.${actionName}.confirm`),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await workspaceActions[actionName](userId);
      showToast(t(`settings.members.${actionName}.done`, { name }));
    },
  );
}
