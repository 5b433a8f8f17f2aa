import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { createRuntime, type Runtime } from '../runtime';
import type { Services } from '../services/device/types';

/** Returns null until the runtime is ready. A failure goes to the enclosing error boundary. */
export function useStartup(services: Services): Runtime | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    createRuntime(services).then(setRuntime, showBoundary);
  }, [services, showBoundary]);

  return runtime;
}
