import { useState } from 'react';
import { findBuiltInExercise } from '../../data/catalog/builtInExercises';
import type { Exercise } from '../../domain/exercise';
import type { Goal } from '../../domain/goal';
import { WEEKDAYS } from '../../domain/localDate';
import { useStores } from '../../hooks/useStores';

const CUSTOM_DEFAULT_GOALS = {
  reps: { repsPerSet: 10, setsPerDay: 3 },
  timed: { repsPerSet: 10, setsPerDay: 1 },
};

interface GoalDraft {
  goal: Goal;
  updateGoal: (changes: Partial<Goal>) => void;
}

function getDefaultGoal({ id, mode }: Exercise): Goal {
  return {
    ...(findBuiltInExercise(id)?.defaultGoal ?? CUSTOM_DEFAULT_GOALS[mode]),
    scheduledWeekdays: WEEKDAYS,
  };
}

/** An unsaved goal. It starts from the exercise's last goal, also after a removal, or from its default. */
export function useGoalDraft(exercise: Exercise): GoalDraft {
  const { activityStore } = useStores();
  const [goal, setGoal] = useState<Goal>(
    () =>
      activityStore.getState().today.goals.get(exercise.id) ??
      getDefaultGoal(exercise),
  );
  return {
    goal,
    updateGoal: changes => setGoal(current => ({ ...current, ...changes })),
  };
}
