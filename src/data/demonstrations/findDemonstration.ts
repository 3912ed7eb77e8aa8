import type { ExerciseCategory } from '../../domain/exercise';
import {
  getAppearance,
  type Appearance,
} from '../../domain/figure/artwork/appearance';
import type { Demonstration } from '../../domain/figure/demonstration';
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
import { darkColors } from '../../theme/colors';

const ENTRIES_BY_CATEGORY: Record<
  ExerciseCategory,
  Partial<Record<BuiltInExerciseId, DemonstrationEntry>>
> = {
  upperBody: UPPER_BODY_DEMONSTRATIONS,
  lowerBody: LOWER_BODY_DEMONSTRATIONS,
  core: CORE_DEMONSTRATIONS,
  cardio: CARDIO_DEMONSTRATIONS,
  pilates: PILATES_DEMONSTRATIONS,
  yoga: YOGA_DEMONSTRATIONS,
  weights: WEIGHTS_DEMONSTRATIONS,
  running: RUNNING_DEMONSTRATIONS,
};

export function findDemonstrationEntry(
  exerciseId: string,
): DemonstrationEntry | undefined {
  const exercise = findBuiltInExercise(exerciseId);
  return exercise && ENTRIES_BY_CATEGORY[exercise.category][exercise.id];
}

/** Resolves a shared entry. A custom exercise has no demonstration. */
export function findDemonstration(
  exerciseId: string,
): Demonstration | undefined {
  const entry = findDemonstrationEntry(exerciseId);
  return entry && 'sameAs' in entry ? findDemonstration(entry.sameAs) : entry;
}

export function hasAnimation(exerciseId: string): boolean {
  return (findDemonstration(exerciseId)?.keyframes.length ?? 0) > 1;
}

/** The top has the bright category colour in both themes: the light theme's is darkened for text. */
export function getExerciseAppearance(
  exerciseId: string,
  category: ExerciseCategory,
): Appearance {
  const index = BUILT_IN_EXERCISES.findIndex(({ id }) => id === exerciseId);
  return getAppearance(index, category, darkColors.categories[category]);
}
