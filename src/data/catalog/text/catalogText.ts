import type { ExerciseCategory } from '../../../domain/exercise';
import type { BuiltInExerciseId } from '../builtInExercises';
import type { Equipment, Muscle } from '../exerciseDefinition';

export interface CategoryText<Category extends ExerciseCategory> {
  names: Record<BuiltInExerciseId<Category>, string>;
}

/** All catalog text of one language. */
export interface CatalogText {
  categories: { [Category in ExerciseCategory]: CategoryText<Category> };
  muscleNames: Record<Muscle, string>;
  equipmentNames: Record<Equipment, string>;
}
