import type { LocalDate } from '../domain/localDate';
import type { TrainingDay } from '../domain/trainingDay';
import { useStores } from './useStores';
import { useStoreValue } from './useStoreValue';

interface TrainingDays {
  getDay: (localDate: LocalDate) => TrainingDay;
  todayDate: LocalDate;
}

/** Subscribes to the whole activity state, since any part of it can change the result of `getDay`. */
export function useTrainingDays(): TrainingDays {
  const { getDay, today } = useStoreValue(
    useStores().activityStore,
    state => state,
  );
  return { getDay, todayDate: today.localDate };
}
