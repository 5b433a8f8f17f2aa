import { Mutex } from 'async-mutex';

export interface SerialTask {
  /** Starts a run after the current one. All calls made in the meantime share that next run. */
  run: () => Promise<void>;
  /** Aborts the current run, waits for it to end, and runs `operation` before the next one. */
  interrupt: (operation: () => Promise<void>) => Promise<void>;
}

const INTERRUPT_PRIORITY = 1;

export function createSerialTask(task: (signal: AbortSignal) => Promise<void>): SerialTask {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let abortController: AbortController | null = null;

  return {
    run() {
      queuedRun ??= mutex.runExclusive(() => {
        queuedRun = null;
        abortController = new AbortController();
        return task(abortController.signal);
      });
      return queuedRun;
    },
    interrupt(operation) {
      abortController?.abort();
      return mutex.runExclusive(operation, INTERRUPT_PRIORITY);
    },
  };
}
