import {
  buildCreateApi,
  coreModule,
  reactHooksModule,
  type BaseQueryFn,
} from '@reduxjs/toolkit/query/react';
import { createContext } from 'react';
import {
  createDispatchHook,
  createSelectorHook,
  createStoreHook,
  type ReactReduxContextValue,
} from 'react-redux';

import type { Database, TableName } from '../database/database';
import { FIRST_PAGE, type Page } from '../database/paging';
import { SYNCED_TABLE_NAMES } from '../database/syncedTables';
import type { Logger } from '../services/device/types';

export interface QueryDependencies {
  database: Database;
  logger: Logger;
}

type DatabaseRead = (database: Database) => Promise<unknown>;

const runDatabaseRead: BaseQueryFn<DatabaseRead, unknown, string> = async (
  read,
  { endpoint, extra },
) => {
  // RTK Query types the thunk's extra argument as `unknown`; `createQueryCache` sets it.
  const { database, logger } = extra as QueryDependencies;
  try {
    return { data: await read(database) };
  } catch (error) {
    logger.logError(`Query ${endpoint} failed`, error);
    return { error: String(error) };
  }
};

const TABLE_NAMES: TableName[] = [...SYNCED_TABLE_NAMES, 'pendingChanges', 'aiMessages'];

/** Query hooks use the store of their screen's `QueryCache`, not the app's store. */
export const QueryStoreContext = createContext<ReactReduxContextValue | null>(null);

const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule({
    hooks: {
      useDispatch: createDispatchHook(QueryStoreContext),
      useSelector: createSelectorHook(QueryStoreContext),
      useStore: createStoreHook(QueryStoreContext),
    },
  }),
);

/**
 * The database's queries. Each file in `queries/` injects its endpoints, whose `providesTags`
 * name the tables that they read. A commit invalidates the tables that it changed, so screens
 * follow local edits and pulls alike.
 */
export const databaseApi = createApi({
  reducerPath: 'databaseApi',
  baseQuery: runDatabaseRead,
  tagTypes: TABLE_NAMES,
  // Reading again is cheap, and the time and local values change without invalidating a tag.
  keepUnusedDataFor: 0,
  // By default a refetch would wait until no query of the screen is running.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of every paged list. */
export const PAGING_OPTIONS = {
  initialPageParam: FIRST_PAGE,
  getNextPageParam: (lastRows: unknown[], _allRows: unknown, lastPage: Page): Page | undefined =>
    lastRows.length < lastPage.limit
      ? undefined
      : { ...lastPage, offset: lastPage.offset + lastPage.limit },
};
