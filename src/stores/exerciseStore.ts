import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CustomExercise } from '../domain/exercise';
import { listActiveGoals, type Goal } from '../domain/goal';
import { serializeDocument } from '../storage/documents';
import type { ActivityStore } from './activityStore';
import type { StoreContext } from './storeContext';
import type { TimerStore } from './timerStore';

const CUSTOM_ID_BYTE_COUNT = 6;

/** The trainee's list and custom exercises. */
interface ExerciseState {
  customExercises: readonly CustomExercise[];
  /** Pass it to `listActiveGoals`. */
  exerciseOrder: readonly string[];
  /** Adds the exercise to the list, or changes its goal, from today. */
  saveGoal: (exerciseId: string, goal: Goal) => void;
  /** Takes the exercise off the list from today and stops its timer. Its history stays. */
  removeExercise: (exerciseId: string) => void;
  setExerciseOrder: (exerciseOrder: string[]) => void;
  /** `fields.name` must have passed `validateCustomName`. Returns the new id. */
  createCustomExercise: (
    fields: Pick<CustomExercise, 'name' | 'category' | 'mode'>,
  ) => string;
  /** `name` must have passed `validateCustomName`. */
  renameCustomExercise: (exerciseId: string, name: string) => void;
  /** Only for an exercise for which `isExerciseUnused` is true. */
  deleteCustomExercise: (exerciseId: string) => void;
}

export type ExerciseStore = StoreApi<ExerciseState>;

export function createExerciseStore(
  { services, storage, initialDocuments }: StoreContext,
  {
    activityStore,
    timerStore,
  }: { activityStore: ActivityStore; timerStore: TimerStore },
): ExerciseStore {
  return createStore<ExerciseState>((set, get) => {
    function saveCustomExercises(customExercises: CustomExercise[]): void {
      storage.enqueueWrite(
        serializeDocument('customExercises', customExercises),
      );
      set({ customExercises });
    }

    return {
      customExercises: initialDocuments.customExercises,
      exerciseOrder: initialDocuments.exerciseOrder,

      saveGoal: (exerciseId, { repsPerSet, setsPerDay, scheduledWeekdays }) => {
        const { today, reviseGoal } = activityStore.getState();
        const listedIds = listActiveGoals(today.goals, get().exerciseOrder).map(
          goal => goal.exerciseId,
        );
        const exerciseOrder = [...new Set([...listedIds, exerciseId])];
        reviseGoal(
          {
            exerciseId,
            repsPerSet,
            setsPerDay,
            scheduledWeekdays,
            active: true,
          },
          serializeDocument('exerciseOrder', exerciseOrder),
        );
        set({ exerciseOrder });
      },

      removeExercise: exerciseId => {
        const { today, reviseGoal } = activityStore.getState();
        const goal = today.goals.get(exerciseId);
        if (goal) {
          void timerStore.getState().stopTimer(exerciseId);
          reviseGoal({ ...goal, active: false }, {});
        }
      },

      setExerciseOrder: exerciseOrder => {
        storage.enqueueWrite(serializeDocument('exerciseOrder', exerciseOrder));
        set({ exerciseOrder });
      },

      createCustomExercise: fields => {
        const id = `custom-${bytesToHex(services.secureRandom.getRandomBytes(CUSTOM_ID_BYTE_COUNT))}`;
        saveCustomExercises([
          ...get().customExercises,
          { id, ...fields, createdAt: services.clock.getNow() },
        ]);
        return id;
      },

      deleteCustomExercise: exerciseId => {
        get().removeExercise(exerciseId);
        saveCustomExercises(
          get().customExercises.filter(({ id }) => id !== exerciseId),
        );
      },

      renameCustomExercise: (exerciseId, name) =>
        saveCustomExercises(
          get().customExercises.map(exercise =>
            exercise.id === exerciseId ? { ...exercise, name } : exercise,
          ),
        ),
    };
  });
}
