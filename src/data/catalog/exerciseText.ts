import type { ExerciseCategory } from '../../domain/exercise';
import type { Language } from '../../domain/language';
import { findBuiltInExercise, type BuiltInExercise } from './builtInExercises';
import type { Equipment, Muscle } from './exerciseDefinition';
import type { CatalogText, CategoryText, HowTo } from './text/catalogText';
import { CATALOG_TEXT as ENGLISH_TEXT } from './text/en';
import { CATALOG_TEXT as SPANISH_TEXT } from './text/es';
import { CATALOG_TEXT as FRENCH_TEXT } from './text/fr';
import { CATALOG_TEXT as JAPANESE_TEXT } from './text/ja';
import { CATALOG_TEXT as KOREAN_TEXT } from './text/ko';

const TEXT_BY_LANGUAGE: Record<Language, CatalogText> = {
  en: ENGLISH_TEXT,
  ko: KOREAN_TEXT,
  ja: JAPANESE_TEXT,
  fr: FRENCH_TEXT,
  es: SPANISH_TEXT,
};

function getBuiltInExercise(exerciseId: string): BuiltInExercise {
  const exercise = findBuiltInExercise(exerciseId);
  if (!exercise) {
    throw new RangeError(
      `exerciseId must be the id of a built-in exercise, received "${exerciseId}"`,
    );
  }
  return exercise;
}

function getCategoryText<Category extends ExerciseCategory>(
  category: Category,
  language: Language,
): CategoryText<Category> {
  return TEXT_BY_LANGUAGE[language].categories[category];
}

/** @throws RangeError if `exerciseId` is not the id of a built-in exercise. */
export function getBuiltInName(exerciseId: string, language: Language): string {
  const { id, category } = getBuiltInExercise(exerciseId);
  return getCategoryText(category, language).names[id];
}

/** @throws RangeError if `exerciseId` is not the id of a built-in exercise. */
export function getSearchAliases(
  exerciseId: string,
  language: Language,
): readonly string[] {
  const { id, category } = getBuiltInExercise(exerciseId);
  return getCategoryText(category, language).searchAliases?.[id] ?? [];
}

/** @throws RangeError if `exerciseId` is not the id of a built-in exercise. */
export function getHowTo(exerciseId: string, language: Language): HowTo {
  const { id, category } = getBuiltInExercise(exerciseId);
  return getCategoryText(category, language).createHowTos()[id];
}

export function getMuscleName(muscle: Muscle, language: Language): string {
  return TEXT_BY_LANGUAGE[language].muscleNames[muscle];
}

export function getEquipmentName(
  equipment: Equipment,
  language: Language,
): string {
  return TEXT_BY_LANGUAGE[language].equipmentNames[equipment];
}
