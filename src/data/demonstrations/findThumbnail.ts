import type { ExerciseCategory } from '../../domain/exercise';
import type { Picture } from '../../domain/figure/drawing/picture';
import { drawThumbnail } from '../../domain/figure/stills';
import { findDemonstration, getExerciseAppearance } from './findDemonstration';

// Bounded by the size of the catalog.
const thumbnailsByExerciseId = new Map<string, Picture>();

/** Draws each thumbnail on first use. */
export function findThumbnail(
  exerciseId: string,
  category: ExerciseCategory,
): Picture | undefined {
  const demonstration = findDemonstration(exerciseId);
  if (demonstration && !thumbnailsByExerciseId.has(exerciseId)) {
    thumbnailsByExerciseId.set(
      exerciseId,
      drawThumbnail(demonstration, getExerciseAppearance(exerciseId, category)),
    );
  }
  return thumbnailsByExerciseId.get(exerciseId);
}
