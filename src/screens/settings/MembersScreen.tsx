import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteActionBar } from '../../components/member/InviteActionBar';
import { InviteCodeCard } from '../../components/member/InviteCodeCard';
import { MemberList } from '../../components/member/MemberList';
import { RestoreReviewCard } from '../../components/member/RestoreReviewCard';
import { OfflineNotice } from '../../components/sync/OfflineNotice';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollContent } from '../../components/ui/layout/ScrollContent';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { Notice } from '../../components/ui/Notice';
import { useIsOwner } from '../../hooks/account/useIsOwner';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useInviteCode } from '../../hooks/member/useInviteCode';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, needsReview } = useWorkspace();
  const isOwner = useIsOwner();
  const inviteCode = useInviteCode();
  const refresh = useSyncRefresh();

  return (
    <Screen
      header={<StackHeader title={t('settings.members.title')} subtitle={name} />}
      footer={isOwner && <InviteActionBar inviteCode={inviteCode} />}
    >
      <ScrollContent onRefresh={refresh}>
        {isOwner ? (
          <>
            <OfflineNotice message={t('settings.members.offline')} />
            {needsReview && <RestoreReviewCard />}
            <InviteCodeCard inviteCode={inviteCode} />
          </>
        ) : (
          <Notice icon="lock-outline" message={t('settings.members.readOnly')} />
        )}
        <MemberList />
      </ScrollContent>
    </Screen>
  );
}
