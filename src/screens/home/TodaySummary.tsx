import type { ReactElement } from 'react';
import { DailyGoalCard } from '../../components/home/DailyGoalCard';
import { RestDayCard } from '../../components/home/RestDayCard';
import { calculateDayProgress } from '../../domain/dayProgress';
import { useExerciseResolver } from '../../hooks/useExerciseResolver';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

export function TodaySummary(): ReactElement {
  const { activityStore, exerciseStore } = useStores();
  const resolveExercise = useExerciseResolver();
  const today = useStoreValue(activityStore, state => state.today);
  const exerciseOrder = useStoreValue(
    exerciseStore,
    state => state.exerciseOrder,
  );
  const progress = calculateDayProgress(today, exerciseOrder);

  if (today.status === 'rest') {
    const handleUnmark = (): void =>
      void activityStore.getState().setRestDates([today.localDate], false);
    return (
      <RestDayCard
        onUnmark={progress.dueCount > 0 ? handleUnmark : undefined}
      />
    );
  }

  const timedMinutes = today.summary
    .filter(({ exerciseId }) => resolveExercise(exerciseId).mode === 'timed')
    .reduce((sum, { reps }) => sum + reps, 0);
  return (
    <DailyGoalCard
      progress={progress}
      getCategory={exerciseId => resolveExercise(exerciseId).category}
      reps={today.totalReps - timedMinutes}
      timedMinutes={timedMinutes}
    />
  );
}
