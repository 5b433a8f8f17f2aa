import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../hooks/account/useUserId';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ProfileSheet } from './ProfileSheet';

export function ProfileSection(): ReactElement | null {
  const { t } = useTranslation();
  const userId = useUserId();
  const { members } = useWorkspace();
  const [isEditing, setIsEditing] = useState(false);
  const profile = members.find((member) => member.userId === userId);

  if (!profile) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          hasChevron
          leading={<Avatar name={profile.displayName} />}
          title={profile.displayName}
          subtitle={`${t('settings.profile.title')} · ${t(`settings.members.role.${profile.role}`)}`}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && (
        <ProfileSheet displayName={profile.displayName} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
