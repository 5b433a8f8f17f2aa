import { getSyncCheckpoint, storedClockOffsetMs } from '../../database/repositories/syncCheckpoint';
import { setSyncStatus } from '../../store/syncSlice';
import type { ServiceContext } from '../serviceContext';

/** Asks the system, because its change events are not delivered to an app in the background. */
export async function refreshIsOnline({ services, store }: ServiceContext): Promise<boolean> {
  const isOnline = await services.network.checkIsOnline().catch((error: unknown) => {
    services.logger.logError('Reading the network state failed', error);
    // An unknown state is worth a request.
    return true;
  });
  store.dispatch(setSyncStatus({ isOnline }));
  return isOnline;
}

export async function loadSyncStatus({ database, store }: ServiceContext): Promise<void> {
  database.clock.setOffsetMs((await storedClockOffsetMs.read(database)) ?? 0);
  const { lastSyncedAt, pulledCount, remainingCount } = await getSyncCheckpoint(database);
  store.dispatch(setSyncStatus({ lastSyncedAt, pulledCount, remainingCount }));
}
