import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRetrySync } from '../../hooks/sync/useRetrySync';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { Notice } from '../ui/Notice';

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { failedCount } = useSyncSummary();
  const retry = useRetrySync();

  if (failedCount === 0) return null;
  return (
    <Notice
      tone="danger"
      icon="cloud-alert-outline"
      title={t('sync.banner')}
      action={{ label: t('common.retry'), onPress: retry.run }}
    />
  );
}
