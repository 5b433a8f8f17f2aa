import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/preferences';
import type { Database } from '../database';
import { defineLocalValue } from './localValues';

export const PREFERENCES_KEY = 'preferences';

const storedPreferences = defineLocalValue<Partial<Preferences>>(PREFERENCES_KEY);

export async function getPreferences(database: Database): Promise<Preferences> {
  return { ...DEFAULT_PREFERENCES, ...(await storedPreferences.read(database)) };
}

export function updatePreferences(
  database: Database,
  changes: Partial<Preferences>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await storedPreferences.write(transaction, {
      ...(await storedPreferences.read(transaction)),
      ...changes,
    });
  });
}
