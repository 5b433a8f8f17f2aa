import { createContext, useContext } from 'react';

import type { Database } from '../database/database';
import type { Runtime } from '../runtime';
import type { Services } from '../services/device/types';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useDatabase(): Database {
  return useRuntime().database;
}
