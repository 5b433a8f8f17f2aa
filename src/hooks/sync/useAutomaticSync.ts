import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '../../context/RuntimeContext';
import { startSyncScheduler } from '../../services/sync/syncScheduler';
import { refreshIsOnline } from '../../services/sync/syncStatus';
import { selectSyncedWorkspaceId } from '../../store/accountSlice';
import { setSyncStatus } from '../../store/syncSlice';
import { useAppSelector } from '../useAppSelector';

function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

/** Tracks the network state, and syncs for as long as the app is in the foreground. */
export function useAutomaticSync(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  const workspaceId = useAppSelector(selectSyncedWorkspaceId);
  const access = useAppSelector((state) => state.account.access);

  useEffect(() => {
    if (!isForeground) return undefined;
    void refreshIsOnline(runtime);
    return runtime.services.network.addListener((isOnline) =>
      runtime.store.dispatch(setSyncStatus({ isOnline })),
    );
  }, [runtime, isForeground]);

  // `access` is a dependency so that a device that has rejoined does not wait out its backoff.
  useEffect(() => {
    if (!isForeground || workspaceId === null) return undefined;
    return startSyncScheduler(runtime);
  }, [runtime, isForeground, workspaceId, access]);
}
