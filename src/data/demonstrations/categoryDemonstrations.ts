import type { ExerciseCategory } from '../../domain/exercise';
import type { Demonstration } from '../../domain/figure/demonstration';
import type { BuiltInExerciseId } from '../catalog/builtInExercises';

/** For a variant that looks the same as an exercise with its own demonstration. */
interface SharedDemonstration {
  sameAs: BuiltInExerciseId;
}

export type DemonstrationEntry = Demonstration | SharedDemonstration;

/** Requires an entry for every exercise in `Category`. */
export type CategoryDemonstrations<Category extends ExerciseCategory> = Record<
  BuiltInExerciseId<Category>,
  DemonstrationEntry
>;
