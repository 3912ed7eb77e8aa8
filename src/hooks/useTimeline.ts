import { useDeferredValue, useMemo } from 'react';
import type { Timeline } from '../domain/statistics/statsRange';
import { useStores } from './useStores';
import { useStoreValue } from './useStoreValue';

/** `null` on the first render, and while the history is loading. */
export function useTimeline(): Timeline | null {
  const { activityStore } = useStores();
  const history = useStoreValue(activityStore, state => state.history);
  const today = useStoreValue(activityStore, state => state.today);
  // A deferred value renders in time slices, so that mounting the charts blocks no touch.
  const isLoaded = useDeferredValue(history !== null, false);
  return useMemo(
    () => (isLoaded && history ? { history, today } : null),
    [history, isLoaded, today],
  );
}
