import { isAfter } from 'date-fns/isAfter';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useWorkspace } from '../account/useWorkspace';
import { useWorkspaceActions } from '../account/useWorkspaceActions';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useFormat } from '../useFormat';
import { useNow } from '../useNow';
import { useShare } from '../useShare';

export interface InviteCode {
  code: string;
  expiryText: string;
  isExpired: boolean;
  share: () => void;
  renewal: AsyncAction;
}

export function useInviteCode(): InviteCode {
  const { t } = useTranslation();
  const { name, inviteCode: code, inviteCodeExpiresAt } = useWorkspace();
  const { renewInviteCode } = useWorkspaceActions();
  const { formatShortDate, formatTime } = useFormat();
  const { shareText } = useShare();
  const { showToast } = useToast();
  const requestConfirmation = useConfirm();
  const isExpired = isAfter(useNow(), inviteCodeExpiresAt);
  const expiryText = `${formatShortDate(inviteCodeExpiresAt)}, ${formatTime(inviteCodeExpiresAt)}`;

  function confirmRenewal(): Promise<boolean> {
    return requestConfirmation({
      title: t('settings.invite.renewal.title'),
      message: t('settings.invite.renewal.message', { code }),
      confirmLabel: t('settings.invite.renewal.confirm'),
    });
  }

  const renewal = useAsyncAction(async () => {
    if (!isExpired && !(await confirmRenewal())) return;
    await renewInviteCode();
    showToast(t('settings.invite.renewal.done'));
  });

  return {
    code,
    expiryText,
    isExpired,
    share: () => shareText(t('settings.invite.message', { name, code, expiry: expiryText })),
    renewal,
  };
}
