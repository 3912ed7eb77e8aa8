import type { StoreContext } from './storeContext';

/**
 * Returns the function that requests a run of `runTask`, which must not reject.
 * A run starts in a microtask after the previous run, and waiting requests share it.
 * The cleanup aborts `signal` and waits for the run in progress, so that the run
 * cannot overwrite the work of the next launch.
 */
export function createSerialTask(
  { addCleanup }: Pick<StoreContext, 'addCleanup'>,
  runTask: (signal: AbortSignal) => Promise<void>,
): () => void {
  const abortController = new AbortController();
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  addCleanup(() => {
    abortController.abort();
    return lastRun;
  });

  return () => {
    if (isRunQueued) {
      return;
    }
    isRunQueued = true;
    lastRun = lastRun.then(async () => {
      isRunQueued = false;
      if (!abortController.signal.aborted) {
        await runTask(abortController.signal);
      }
    });
  };
}
