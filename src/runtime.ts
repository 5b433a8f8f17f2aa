import { createClock } from './database/clock';
import type { Database } from './database/database';
import { openDatabase } from './database/openDatabase';
import { getPreferences } from './database/repositories/preferences';
import type { Services } from './services/device/types';
import { setPreferences } from './store/preferencesSlice';
import { createStore, type AppStore } from './store/store';

/** The long-lived objects of one run of the app. */
export interface Runtime {
  services: Services;
  database: Database;
  store: AppStore;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const database = await openDatabase({
    connection: await services.openSqliteConnection(),
    clock: createClock(),
    createId: services.random.createUuid,
  });
  const store = createStore({ database, logger: services.logger });
  store.dispatch(setPreferences(await getPreferences(database)));
  return { services, database, store };
}
