import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinText } from '../../domain/text';
import { useIsOwner } from '../../hooks/account/useIsOwner';
import { useUserId } from '../../hooks/account/useUserId';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useMemberAction } from '../../hooks/member/useMemberAction';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import type { Member } from '../../services/api/types';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { ActionMenu, type MenuAction } from '../ui/overlay/ActionMenu';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

export function MemberList(): ReactElement {
  const { t } = useTranslation();
  const { members } = useWorkspace();
  const userId = useUserId();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  const memberAction = useMemberAction();
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);

  function listActions(member: Member): MenuAction[] {
    return [
      {
        icon: 'crown-outline',
        label: t('settings.members.transferOwnership.action'),
        disabled: !isOnline,
        onPress: () => memberAction.run('transferOwnership', member),
      },
      {
        icon: 'account-remove-outline',
        label: t('settings.members.removeMember.action'),
        isDestructive: true,
        disabled: !isOnline,
        onPress: () => memberAction.run('removeMember', member),
      },
    ];
  }

  return (
    <>
      <SectionHeader title={t('settings.members.count', { count: members.length })} />
      <RowGroup>
        {members.map((member) => {
          const isCurrentUser = member.userId === userId;
          const isManageable = isOwner && !isCurrentUser;
          return (
            <ListRow
              key={member.userId}
              leading={<Avatar name={member.displayName} />}
              title={member.displayName}
              subtitle={joinText(
                [
                  t(`settings.members.role.${member.role}`),
                  isCurrentUser && t('settings.members.you'),
                ],
                ' · ',
              )}
              hasChevron={isManageable}
              disabled={memberAction.isRunning}
              onPress={isManageable ? () => setSelectedMember(member) : undefined}
            />
          );
        })}
      </RowGroup>
      {selectedMember && (
        <ActionMenu
          title={selectedMember.displayName}
          subtitle={isOnline ? undefined : t('settings.offline')}
          actions={listActions(selectedMember)}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
