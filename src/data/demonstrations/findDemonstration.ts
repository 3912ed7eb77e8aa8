import type { ExerciseCategory } from '../../domain/exercise';
import {
  getAppearance,
  type Appearance,
} from '../../domain/figure/artwork/appearance';
import type { Demonstration } from '../../domain/figure/demonstration';
import { darkColors } from '../../theme/colors';
import {
  BUILT_IN_EXERCISES,
  findBuiltInExercise,
  type BuiltInExerciseId,
} from '../catalog/builtInExercises';
import { CARDIO_DEMONSTRATIONS } from './cardio';
import type { DemonstrationEntry } from './categoryDemonstrations';
import { CORE_DEMONSTRATIONS } from './core';
import { LOWER_BODY_DEMONSTRATIONS } from './lowerBody';
import { PILATES_DEMONSTRATIONS } from './pilates';
import { RUNNING_DEMONSTRATIONS } from './running';
import { UPPER_BODY_DEMONSTRATIONS } from './upperBody';
import { WEIGHTS_DEMONSTRATIONS } from './weights';
import { YOGA_DEMONSTRATIONS } from './yoga';

export const DEMONSTRATION_ENTRIES: Record<
  BuiltInExerciseId,
  DemonstrationEntry
> = {
  ...UPPER_BODY_DEMONSTRATIONS,
  ...LOWER_BODY_DEMONSTRATIONS,
  ...CORE_DEMONSTRATIONS,
  ...CARDIO_DEMONSTRATIONS,
  ...PILATES_DEMONSTRATIONS,
  ...YOGA_DEMONSTRATIONS,
  ...WEIGHTS_DEMONSTRATIONS,
  ...RUNNING_DEMONSTRATIONS,
};

/** Resolves a shared entry. */
export function getDemonstration(exerciseId: BuiltInExerciseId): Demonstration {
  const entry = DEMONSTRATION_ENTRIES[exerciseId];
  return 'sameAs' in entry ? getDemonstration(entry.sameAs) : entry;
}

/** Undefined for a custom exercise. */
export function findDemonstration(
  exerciseId: string,
): Demonstration | undefined {
  const exercise = findBuiltInExercise(exerciseId);
  return exercise && getDemonstration(exercise.id);
}

/** The top has the bright category colour in both themes: the light theme's is darkened for text. */
export function getExerciseAppearance(
  exerciseId: string,
  category: ExerciseCategory,
): Appearance {
  const index = BUILT_IN_EXERCISES.findIndex(({ id }) => id === exerciseId);
  return getAppearance(index, category, darkColors.categories[category]);
}
