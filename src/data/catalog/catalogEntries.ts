import type { CustomExercise } from '../../domain/exercise';
import type { SearchEntry } from '../../domain/exerciseSearch';
import type { Language } from '../../domain/language';
import type { NamedExercise } from '../resolveExercise';
import { BUILT_IN_EXERCISES } from './builtInExercises';
import {
  getBuiltInName,
  getMuscleName,
  getSearchAliases,
} from './exerciseText';

export interface CatalogEntry extends NamedExercise, SearchEntry {
  /** Empty for a custom exercise. */
  muscleNames: readonly string[];
}

/** English aliases apply in every language, as the English name does. */
function listAliases(
  exerciseId: string,
  language: Language,
): readonly string[] {
  const englishAliases = getSearchAliases(exerciseId, 'en');
  return language === 'en'
    ? englishAliases
    : [...getSearchAliases(exerciseId, language), ...englishAliases];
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
      aliases: listAliases(id, language),
      isCustom: false,
      muscleNames: muscles.map(muscle => getMuscleName(muscle, language)),
    }),
  );
  return [...customEntries, ...builtInEntries];
}
