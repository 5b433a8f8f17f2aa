import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '../../context/RuntimeContext';
import { startSyncScheduler } from '../../services/sync/syncScheduler';
import { refreshIsOnline } from '../../services/sync/syncStatus';
import { selectSyncedWorkspaceId } from '../../store/accountSlice';
import { setSyncStatus } from '../../store/syncSlice';
import { useAppSelector } from '../useAppSelector';

/** Returns a new object for each activation of the app, and null while it is in the background. */
function useActivation(): object | null {
  const [activation, setActivation] = useState(AppState.currentState === 'background' ? null : {});
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setActivation({});
      if (appState === 'background') setActivation(null);
    });
    return () => subscription.remove();
  }, []);
  return activation;
}

/** Tracks the network state, and syncs for as long as the app is in the foreground. */
export function useAutomaticSync(): void {
  const runtime = useRuntime();
  const activation = useActivation();
  const workspaceId = useAppSelector(selectSyncedWorkspaceId);
  const access = useAppSelector((state) => state.account.access);

  useEffect(() => {
    if (!activation) return undefined;
    void refreshIsOnline(runtime);
    return runtime.services.network.addListener((isOnline) =>
      runtime.store.dispatch(setSyncStatus({ isOnline })),
    );
  }, [runtime, activation]);

  // `access` is a dependency so that a device that has rejoined does not wait out its backoff.
  useEffect(() => {
    if (!activation || workspaceId === null) return undefined;
    return startSyncScheduler(runtime);
  }, [runtime, activation, workspaceId, access]);
}
