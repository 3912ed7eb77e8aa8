import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CounterDisplayContent } from '../../components/counter/CounterDisplay';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../components/counter/CountGestureArea';
import { getReps } from '../../domain/daySummary';
import type { ExerciseMode } from '../../domain/exercise';
import { countSets, type GoalRevision } from '../../domain/goal';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useTimeout } from '../../hooks/useTimeout';
import type { CountResult } from '../../stores/counterStore';

interface CounterContent {
  content: Omit<CounterDisplayContent, 'banner' | 'hint'>;
  /** This exercise's last count since the Counter opened. */
  result: CountResult | null;
  /** `null` while no rest timer runs. */
  restSeconds: number | null;
  /** False while the second touch of a double-tap on the Home card can still arrive. */
  acceptsSingleTouches: boolean;
}

/** What the rep and timed Counters share. It also announces each count to screen readers. */
export function useCounterContent(
  goal: GoalRevision,
  mode: ExerciseMode,
): CounterContent {
  const { exerciseId } = goal;
  const { t } = useTranslation();
  const {
    activityStore,
    clockStore,
    counterStore,
    restTimerStore,
    settingsStore,
  } = useStores();
  const reps = useStoreValue(activityStore, state =>
    getReps(state.today.summary, exerciseId),
  );
  const plateThemeId = useStoreValue(
    settingsStore,
    state => state.settings.plateThemeId,
  );
  const [initialResult] = useState(counterStore.getState().lastResult);
  const result = useStoreValue(counterStore, ({ lastResult }) =>
    lastResult !== initialResult && lastResult?.exerciseId === exerciseId
      ? lastResult
      : null,
  );
  const restInterval = useStoreValue(
    restTimerStore,
    state => state.restInterval,
  );
  const restSeconds = useStoreValue(clockStore, ({ now }) =>
    restInterval?.exerciseId === exerciseId
      ? Math.ceil(
          (restInterval.endsAt - Math.max(now, restInterval.startedAt)) / 1000,
        )
      : null,
  );
  const [acceptsSingleTouches, setAcceptsSingleTouches] = useState(false);

  useTimeout(() => setAcceptsSingleTouches(true), DOUBLE_TAP_TIMEOUT_MS);

  const announcementKind =
    result?.outcome === 'goal' || result?.outcome === 'set'
      ? result.outcome
      : 'count';
  useAnnouncement(
    result
      ? t(`counter.announcements.${announcementKind}`, {
          reps: result.reps,
          set: countSets(result.reps, goal),
        })
      : undefined,
  );

  return {
    content: {
      reps,
      goal,
      mode,
      plateThemeId,
      addFiveAnimationId: result?.source === 'addFive' ? result.id : undefined,
      stampAnimationId: result?.outcome === 'goal' ? result.id : undefined,
    },
    result,
    restSeconds,
    acceptsSingleTouches,
  };
}
