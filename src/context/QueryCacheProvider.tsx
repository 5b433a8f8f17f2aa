import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { QueryStoreContext } from '../store/databaseApi';
import { createQueryCache } from '../store/queryCache';
import { useRuntime } from './RuntimeContext';

interface QueryCacheProviderProps {
  isPaused?: boolean;
  children: ReactNode;
}

/** Gives the query hooks inside it a cache of their own, which follows the database's commits. */
export function QueryCacheProvider({
  isPaused = false,
  children,
}: QueryCacheProviderProps): ReactElement {
  const { database, services } = useRuntime();
  const [cache] = useState(() => createQueryCache({ database, logger: services.logger }));

  useEffect(() => database.addChangeListener(cache.invalidateTables), [database, cache]);
  useEffect(() => cache.setIsPaused(isPaused), [cache, isPaused]);

  return (
    <StoreProvider store={cache.store} context={QueryStoreContext}>
      {children}
    </StoreProvider>
  );
}
