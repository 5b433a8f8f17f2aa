import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareUnsyncedChanges } from '../../hooks/sync/useShareUnsyncedChanges';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says what an erase would lose, and offers a copy of it. */
export function UnsyncedChangesWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { unsyncedCount } = useSyncSummary();
  const share = useShareUnsyncedChanges();

  if (unsyncedCount === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="cloud-alert-outline"
        title={t('account.unsynced.count', { count: unsyncedCount })}
        message={t('account.unsynced.warning')}
      />
      <Button
        isCompact
        variant="tonal"
        icon="share-variant-outline"
        label={t('account.unsynced.share')}
        onPress={share.run}
      />
    </>
  );
}
