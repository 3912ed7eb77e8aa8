import type { GoalRevision } from '../domain/goal';
import { useStores } from './useStores';
import { useStoreValue } from './useStoreValue';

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
