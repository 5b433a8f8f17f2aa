import { configureStore, type Store } from '@reduxjs/toolkit';

import type { TableName } from '../database/database';
import { databaseApi, type QueryDependencies } from './databaseApi';

/** The query results of one screen. */
export interface QueryCache {
  store: Store;
  /** Repeats the queries that read `tableNames`. A paused cache does so when it is resumed. */
  invalidateTables: (tableNames: TableName[]) => void;
  setIsPaused: (isPaused: boolean) => void;
}

export function createQueryCache(dependencies: QueryDependencies): QueryCache {
  const store = configureStore({
    reducer: { [databaseApi.reducerPath]: databaseApi.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks traverse every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(databaseApi.middleware),
  });
  const staleTableNames = new Set<TableName>();
  let isPaused = false;

  function refetchStaleQueries(): void {
    if (isPaused || staleTableNames.size === 0) return;
    store.dispatch(databaseApi.util.invalidateTags([...staleTableNames]));
    staleTableNames.clear();
  }

  return {
    store,
    invalidateTables(tableNames) {
      tableNames.forEach((tableName) => staleTableNames.add(tableName));
      refetchStaleQueries();
    },
    setIsPaused(nextIsPaused) {
      isPaused = nextIsPaused;
      refetchStaleQueries();
    },
  };
}
