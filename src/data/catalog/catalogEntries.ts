import type { CustomExercise } from '../../domain/exercise';
import type { SearchEntry } from '../../domain/exerciseSearch';
import type { Language } from '../../domain/language';
import type { NamedExercise } from '../resolveExercise';
import { BUILT_IN_EXERCISES } from './builtInExercises';
import { getBuiltInName, getMuscleName } from './exerciseText';

export interface CatalogEntry extends NamedExercise, SearchEntry {
  /** Empty for a custom exercise. */
  muscleNames: readonly string[];
}

/** Returns the custom exercises, newest first, followed by the built-in ones. */
export function listCatalogEntries(
  customExercises: readonly CustomExercise[],
  language: Language,
): CatalogEntry[] {
  const customEntries = customExercises
    .map(exercise => ({ ...exercise, isCustom: true, muscleNames: [] }))
    .reverse();
  const builtInEntries = BUILT_IN_EXERCISES.map(
    ({ id, category, mode, muscles }) => ({
      id,
      category,
      mode,
      name: getBuiltInName(id, language),
      englishName: getBuiltInName(id, 'en'),
      isCustom: false,
      muscleNames: muscles.map(muscle => getMuscleName(muscle, language)),
    }),
  );
  return [...customEntries, ...builtInEntries];
}
