import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { accountSlice } from './accountSlice';
import { preferencesSlice } from './preferencesSlice';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(accountSlice, preferencesSlice, syncSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // Immer already freezes the state, and these checks warn whenever the thread stalls.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
