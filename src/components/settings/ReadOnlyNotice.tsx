import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../hooks/account/useWorkspace';
import { Notice } from '../ui/Notice';

export function ReadOnlyNotice(): ReactElement {
  const { t } = useTranslation();
  const { members } = useWorkspace();
  const owner = members.find((member) => member.role === 'owner');
  return (
    <Notice icon="lock-outline" message={t('settings.readOnly', { name: owner?.displayName })} />
  );
}
