import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { findDemonstration } from '../../data/demonstrations/findDemonstration';
import { findThumbnail } from '../../data/demonstrations/findThumbnail';
import type { ExerciseCategory } from '../../domain/exercise';
import { FigurePicture } from './FigurePicture';

interface ExerciseThumbnailProps {
  exerciseId: string;
  category: ExerciseCategory;
  size: number;
}

/** Decorative. Renders nothing for a custom exercise. */
export const ExerciseThumbnail = memo(function ExerciseThumbnailView({
  exerciseId,
  category,
  size,
}: ExerciseThumbnailProps): ReactElement | null {
  // A deferred render is time-sliced, so a batch of new rows makes no long task.
  const isReady = useDeferredValue(true, false);
  if (!findDemonstration(exerciseId)) {
    return null;
  }
  const picture = isReady && findThumbnail(exerciseId, category);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {picture && <FigurePicture picture={picture} />}
    </View>
  );
});
