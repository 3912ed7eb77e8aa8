import type { GoalRevision } from '../../domain/goal';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

/** Today's goal, or `undefined` if the exercise is not on the list. */
export function useActiveGoal(
  exerciseId: string | undefined,
): GoalRevision | undefined {
  const goals = useStoreValue(
    useStores().activityStore,
    state => state.today.goals,
  );
  const goal = exerciseId === undefined ? undefined : goals.get(exerciseId);
  return goal?.active ? goal : undefined;
}
