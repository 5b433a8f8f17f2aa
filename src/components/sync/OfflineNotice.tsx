import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { Notice } from '../ui/Notice';

interface OfflineNoticeProps {
  message?: string;
}

/** Renders nothing while the device is online. */
export function OfflineNotice({ message }: OfflineNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Notice tone="warning" icon="cloud-off-outline" message={message ?? t('settings.offline')} />
  );
}
