import { useMemo } from 'react';
import {
  createHistoryOverview,
  type HistoryOverview,
} from '../../domain/backup';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useTimeline } from '../../hooks/useTimeline';

/** `null` while the history is loading. */
export function useDeviceOverview(): HistoryOverview | null {
  const timeline = useTimeline();
  const goalRevisions = useStoreValue(
    useStores().activityStore,
    state => state.goalRevisions,
  );
  return useMemo(
    () =>
      timeline &&
      createHistoryOverview(
        [...timeline.history.pastDays, timeline.today],
        goalRevisions,
      ),
    [goalRevisions, timeline],
  );
}
