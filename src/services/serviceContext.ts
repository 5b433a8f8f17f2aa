import type { Database } from '../database/database';
import type { AppStore } from '../store/store';
import type { ApiClient } from './api/apiClient';
import type { Services } from './device/types';

/** The dependencies of the account, file and sync services. None of them needs React. */
export interface ServiceContext {
  services: Services;
  database: Database;
  store: AppStore;
  apiClient: ApiClient;
}
