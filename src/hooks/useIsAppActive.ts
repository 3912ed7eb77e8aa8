import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** False in the background, in the app switcher and under a system prompt. */
export function useIsAppActive(): boolean {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.subscribe(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(
    subscribe,
    () => appLifecycle.getState() === 'active',
  );
}
