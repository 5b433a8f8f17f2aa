import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InviteCode } from '../../hooks/member/useInviteCode';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { Button } from '../ui/Button';
import { ActionBar } from '../ui/layout/ActionBar';

interface InviteActionBarProps {
  inviteCode: InviteCode;
}

export function InviteActionBar({
  inviteCode: { isExpired, renewal, share },
}: InviteActionBarProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ActionBar>
      <Button
        variant={isExpired ? 'primary' : 'tonal'}
        label={t('settings.invite.renew')}
        disabled={!isOnline}
        isLoading={renewal.isRunning}
        onPress={renewal.run}
      />
      {!isExpired && (
        <Button icon="share-variant" label={t('settings.invite.share')} onPress={share} />
      )}
    </ActionBar>
  );
}
