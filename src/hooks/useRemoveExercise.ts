import { useTranslation } from 'react-i18next';
import type { NamedExercise } from '../data/resolveExercise';
import { useStores } from './useStores';

/** Returns a function that takes an exercise off the list and offers to undo that. */
export function useRemoveExercise(): (exercise: NamedExercise) => void {
  const { t } = useTranslation();
  const { activityStore, exerciseStore, toastStore } = useStores();

  return ({ id, name }) => {
    const { exerciseOrder, removeExercise, saveGoal, setExerciseOrder } =
      exerciseStore.getState();
    const goal = activityStore.getState().today.goals.get(id);
    if (!goal) {
      return;
    }
    removeExercise(id);
    toastStore.getState().showToast(t('home.removed', { name }), {
      label: t('common.undo'),
      onPress: () => {
        saveGoal(id, goal);
        setExerciseOrder([...exerciseOrder]);
      },
    });
  };
}
