import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceCard } from '../../components/account/DeviceCard';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollContent } from '../../components/ui/layout/ScrollContent';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { Notice } from '../../components/ui/Notice';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { ErrorState } from '../../components/ui/state/ErrorState';
import { Skeleton } from '../../components/ui/state/Skeleton';
import { useDevices } from '../../hooks/account/useDevices';
import { useIsOnline } from '../../hooks/sync/useIsOnline';

function DeviceList(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { devices, errorMessage, loadDevices, revokeDevice } = useDevices();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('sync.status.offline')}
        message={t('account.needsInternet')}
      />
    );
  }
  if (errorMessage) return <ErrorState message={errorMessage} onRetry={loadDevices} />;
  if (!devices) return <Skeleton rowCount={2} />;
  return (
    <ScrollContent onRefresh={loadDevices}>
      {devices.map((device) => (
        <DeviceCard key={device.id} device={device} onRevoke={() => revokeDevice(device)} />
      ))}
      <Notice icon="information-outline" message={t('account.devices.hint')} />
    </ScrollContent>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('account.devices.title')} />}>
      <DeviceList />
    </Screen>
  );
}
