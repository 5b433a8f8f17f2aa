import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { accountSlice } from './accountSlice';
import { databaseApi, type StoreDependencies } from './databaseApi';
import { preferencesSlice } from './preferencesSlice';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(databaseApi, accountSlice, preferencesSlice, syncSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createStore(dependencies: StoreDependencies): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks traverse every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(databaseApi.middleware),
  });
  dependencies.database.addChangeListener((tableNames) => {
    store.dispatch(databaseApi.util.invalidateTags(tableNames));
  });
  return store;
}
