import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ActionBar } from '../../components/ui/layout/ActionBar';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollContent } from '../../components/ui/layout/ScrollContent';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useRetrySync } from '../../hooks/sync/useRetrySync';
import { useSyncErrorMessage } from '../../hooks/sync/useSyncErrorMessage';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';

function ProgressCard(): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const workspace = useWorkspace();
  const { pulledCount, remainingCount } = useAppSelector((state) => state.sync);
  const totalCount = pulledCount + remainingCount;
  const counts = { pulledCount: formatCount(pulledCount), totalCount: formatCount(totalCount) };

  return (
    <Card
      title={workspace.name}
      detail={totalCount > 0 ? t('sync.firstSync.progress', counts) : undefined}
    >
      <ProgressBar
        label={t('sync.firstSync.title')}
        fraction={totalCount > 0 ? pulledCount / totalCount : 0}
      />
    </Card>
  );
}

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = useSyncErrorMessage();
  const retry = useRetrySync();
  const signOut = useSignOut();
  const pauseReason = isOnline ? errorMessage : t('sync.firstSync.offline');

  const header = (
    <StackHeader
      backKind="none"
      title={t('sync.title')}
      action={{ label: t('account.signOut.action'), onPress: signOut.run }}
    />
  );
  const footer = pauseReason !== null && (
    <ActionBar>
      <Button
        icon="refresh"
        label={t('common.retry')}
        isLoading={retry.isRunning}
        onPress={retry.run}
      />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <View style={styles.content}>
          {pauseReason === null ? (
            <EmptyState
              icon="cloud-download-outline"
              title={t('sync.firstSync.title')}
              message={t('sync.firstSync.message')}
            />
          ) : (
            <EmptyState
              icon="cloud-off-outline"
              tone="warning"
              title={t('sync.firstSync.pausedTitle')}
              message={pauseReason}
            />
          )}
          <ProgressCard />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, marginVertical: 'auto' },
});
