import { useMemo } from 'react';
import type { Timeline } from '../../domain/statistics/statsRange';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

/** `null` while the history is loading. */
export function useTimeline(): Timeline | null {
  const { activityStore } = useStores();
  const history = useStoreValue(activityStore, state => state.history);
  const today = useStoreValue(activityStore, state => state.today);
  return useMemo(() => history && { history, today }, [history, today]);
}
