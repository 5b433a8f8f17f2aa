import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../account/useWorkspace';

/** Returns a function that names a present or former member of the workspace. */
export function useMemberName(): (userId: string | null) => string {
  const { t } = useTranslation();
  const { members } = useWorkspace();
  return (userId) =>
    members.find((member) => member.userId === userId)?.displayName ?? t('labels.formerMember');
}
