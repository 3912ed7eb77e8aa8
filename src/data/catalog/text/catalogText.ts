import type { ExerciseCategory } from '../../../domain/exercise';
import type { BuiltInExerciseId } from '../builtInExercises';
import type { Equipment, Muscle } from '../exerciseDefinition';

export interface HowTo {
  /** Three to five instructions, in order. */
  steps: readonly string[];
  /** Two or three notes on form, safety and how to count. */
  keyPoints: readonly string[];
}

export interface CategoryText<Category extends ExerciseCategory> {
  names: Record<BuiltInExerciseId<Category>, string>;
  /** Synonyms, alternative spellings and kana readings. Never displayed. */
  searchAliases?: Partial<
    Record<BuiltInExerciseId<Category>, readonly string[]>
  >;
  /** A function, so that how-to text is not allocated until one is opened. */
  createHowTos: () => Record<BuiltInExerciseId<Category>, HowTo>;
}

/** All catalog text of one language. */
export interface CatalogText {
  categories: { [Category in ExerciseCategory]: CategoryText<Category> };
  muscleNames: Record<Muscle, string>;
  equipmentNames: Record<Equipment, string>;
}
