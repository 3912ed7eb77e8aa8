import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { findDemonstration } from '../../data/demonstrations/findDemonstration';
import { findThumbnail } from '../../data/demonstrations/findThumbnail';
import type { ExerciseCategory } from '../../domain/exercise';
import { useDeferredMount } from '../../hooks/useDeferredMount';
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
  const isPictureMounted = useDeferredMount();
  if (!findDemonstration(exerciseId)) {
    return null;
  }
  const picture = isPictureMounted && findThumbnail(exerciseId, category);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {picture && <FigurePicture picture={picture} />}
    </View>
  );
});
