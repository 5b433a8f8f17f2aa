import { useRuntime } from '../context/RuntimeContext';
import { updatePreferences } from '../database/repositories/preferences';
import type { Preferences } from '../domain/preferences';
import { setPreferences } from '../store/preferencesSlice';
import { useAppSelector } from './useAppSelector';

export function usePreferences(): Preferences {
  return useAppSelector((state) => state.preferences);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const { database, store } = useRuntime();
  return async (changes) => {
    await updatePreferences(database, changes);
    store.dispatch(setPreferences(changes));
  };
}
