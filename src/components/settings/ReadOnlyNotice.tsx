import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useMemberName } from '../../hooks/member/useMemberName';
import { Notice } from '../ui/Notice';

export function ReadOnlyNotice(): ReactElement {
  const { t } = useTranslation();
  const { ownerId } = useWorkspace();
  const getMemberName = useMemberName();
  return (
    <Notice
      icon="lock-outline"
      message={t('settings.readOnly', { name: getMemberName(ownerId) })}
    />
  );
}
