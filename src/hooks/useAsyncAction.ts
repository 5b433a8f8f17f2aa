import { useState } from 'react';

import { useToast } from '../context/ToastContext';
import { useErrorMessage } from './useErrorMessage';
import { useExclusiveCallback } from './useExclusiveCallback';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Never rejects. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/** Runs `action` one call at a time and shows its failure in a toast. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): AsyncAction<Args> {
  const { showErrorToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);

  const run = useExclusiveCallback(async (...args: Args) => {
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      setIsRunning(false);
    }
  });

  return { run, isRunning };
}
