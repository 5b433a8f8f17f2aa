import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { IconButton } from '../ui/IconButton';
import { SYNC_APPEARANCE } from './syncAppearance';

export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, unsyncedCount } = useSyncSummary();

  function getLabel(): string {
    if (unsyncedCount > 0) return t('sync.badge.waiting', { count: unsyncedCount });
    return state === 'offline' || state === 'failing'
      ? t(`sync.badge.${state}`)
      : t('sync.badge.upToDate');
  }

  return (
    <IconButton
      variant="onGradient"
      icon={SYNC_APPEARANCE[state].icon}
      label={getLabel()}
      count={unsyncedCount}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
