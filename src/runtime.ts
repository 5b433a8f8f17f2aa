import { createClock, type Clock } from './database/clock';
import { openDatabase } from './database/openDatabase';
import { getPreferences } from './database/repositories/preferences';
import { loadAccountState } from './services/account/accountState';
import { readToken } from './services/account/credentials';
import { renewSession } from './services/account/session';
import { createApiClient } from './services/api/apiClient';
import type { Services } from './services/device/types';
import type { ServiceContext } from './services/serviceContext';
import { createSyncEngine, type SyncEngine } from './services/sync/syncEngine';
import { loadSyncStatus } from './services/sync/syncStatus';
import { setPreferences } from './store/preferencesSlice';
import { createStore } from './store/store';

/** The long-lived objects of one run of the app. */
export interface Runtime extends ServiceContext {
  syncEngine: SyncEngine;
}

/** Reads only the device's database: it sends no request and starts no timer. */
export async function createRuntime(
  services: Services,
  clock: Clock = createClock(),
): Promise<Runtime> {
  const database = await openDatabase({
    connection: await services.openSqliteConnection(),
    clock,
    createId: services.random.createUuid,
  });
  const store = createStore();
  const apiClient = createApiClient(services.httpConfig, {
    readToken: () => readToken(services),
    renewToken: () => renewSession(context),
  });
  const context: ServiceContext = { services, database, store, apiClient };

  store.dispatch(setPreferences(await getPreferences(database)));
  await loadAccountState(context);
  await loadSyncStatus(context);
  return { ...context, syncEngine: createSyncEngine(context) };
}
