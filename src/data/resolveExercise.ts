import type { i18n } from 'i18next';
import type { CustomExercise, Exercise } from '../domain/exercise';
import { findBestLanguage } from '../domain/language';
import { findBuiltInExercise } from './catalog/builtInExercises';
import { getBuiltInName } from './catalog/exerciseText';

export interface NamedExercise extends Exercise {
  /** In the current language, for a built-in exercise. */
  name: string;
  isCustom: boolean;
}

/** An id whose custom exercise was lost to corruption gets a placeholder, so that its reps stay visible. */
export function resolveExercise(
  exerciseId: string,
  customExercises: readonly CustomExercise[],
  translator: Pick<i18n, 't' | 'language'>,
): NamedExercise {
  const builtInExercise = findBuiltInExercise(exerciseId);
  if (builtInExercise) {
    const { category, mode } = builtInExercise;
    return {
      id: exerciseId,
      category,
      mode,
      name: getBuiltInName(exerciseId, findBestLanguage([translator.language])),
      isCustom: false,
    };
  }
  const customExercise = customExercises.find(({ id }) => id === exerciseId);
  return {
    id: exerciseId,
    category: customExercise?.category ?? 'upperBody',
    mode: customExercise?.mode ?? 'reps',
    name: customExercise?.name ?? translator.t('app.unknownExercise'),
    isCustom: true,
  };
}
