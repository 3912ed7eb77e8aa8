import { useMemo } from 'react';
import { listActiveGoals, type GoalRevision } from '../domain/goal';
import { useStores } from './useStores';
import { useStoreValue } from './useStoreValue';

/** Today's goal for each exercise on the list, in the trainee's order. */
export function useActiveGoals(): GoalRevision[] {
  const { activityStore, exerciseStore } = useStores();
  const goals = useStoreValue(activityStore, state => state.today.goals);
  const exerciseOrder = useStoreValue(
    exerciseStore,
    state => state.exerciseOrder,
  );
  return useMemo(
    () => listActiveGoals(goals, exerciseOrder),
    [exerciseOrder, goals],
  );
}
