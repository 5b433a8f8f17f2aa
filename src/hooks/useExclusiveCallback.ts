import { useRef } from 'react';

/** Wraps `callback` so that a call is ignored while the promise of the previous one is pending. */
export function useExclusiveCallback<Args extends unknown[]>(
  callback: (...args: Args) => unknown,
): (...args: Args) => Promise<void> {
  // A ref, because both taps of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  return async (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await callback(...args);
    } finally {
      isRunningRef.current = false;
    }
  };
}
