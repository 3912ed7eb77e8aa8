import {
  EXERCISE_CATEGORIES,
  type Exercise,
  type ExerciseCategory,
} from '../../domain/exercise';
import type { ExerciseDefinition } from './exerciseDefinition';
import { CARDIO_EXERCISES } from './exercises/cardio';
import { CORE_EXERCISES } from './exercises/core';
import { LOWER_BODY_EXERCISES } from './exercises/lowerBody';
import { PILATES_EXERCISES } from './exercises/pilates';
import { RUNNING_EXERCISES } from './exercises/running';
import { UPPER_BODY_EXERCISES } from './exercises/upperBody';
import { WEIGHTS_EXERCISES } from './exercises/weights';
import { YOGA_EXERCISES } from './exercises/yoga';

const DEFINITIONS_BY_CATEGORY = {
  upperBody: UPPER_BODY_EXERCISES,
  lowerBody: LOWER_BODY_EXERCISES,
  core: CORE_EXERCISES,
  cardio: CARDIO_EXERCISES,
  pilates: PILATES_EXERCISES,
  yoga: YOGA_EXERCISES,
  weights: WEIGHTS_EXERCISES,
  running: RUNNING_EXERCISES,
};

/** The ids of one category, as in `BuiltInExerciseId<'yoga'>`, or of all. */
export type BuiltInExerciseId<
  Category extends ExerciseCategory = ExerciseCategory,
> = (typeof DEFINITIONS_BY_CATEGORY)[Category][number]['id'];

export interface BuiltInExercise extends Exercise, ExerciseDefinition {
  id: BuiltInExerciseId;
}

/** In category order, with the most popular exercise of each category first. */
export const BUILT_IN_EXERCISES: readonly BuiltInExercise[] =
  EXERCISE_CATEGORIES.flatMap(category =>
    DEFINITIONS_BY_CATEGORY[category].map(definition => ({
      ...definition,
      category,
    })),
  );

const EXERCISES_BY_ID = new Map<string, BuiltInExercise>(
  BUILT_IN_EXERCISES.map(exercise => [exercise.id, exercise]),
);

export function findBuiltInExercise(id: string): BuiltInExercise | undefined {
  return EXERCISES_BY_ID.get(id);
}
