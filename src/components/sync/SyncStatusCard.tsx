import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncErrorMessage } from '../../hooks/sync/useSyncErrorMessage';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { SYNC_APPEARANCE } from './syncAppearance';

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { state } = useSyncSummary();
  const lastSyncedAt = useAppSelector(({ sync }) => sync.lastSyncedAt);
  const errorMessage = useSyncErrorMessage();
  const explanation = state === 'offline' ? t('sync.status.offlineHint') : errorMessage;

  return (
    <Card>
      <Row gap="md">
        <IconTile {...SYNC_APPEARANCE[state]} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" aria-live="polite">
            {t(`sync.status.${state}`)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {lastSyncedAt === null
              ? t('sync.status.neverSynced')
              : t('sync.status.lastSync', { time: formatDateTime(lastSyncedAt) })}
          </AppText>
        </View>
      </Row>
      {explanation !== null && <AppText variant="secondary">{explanation}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
