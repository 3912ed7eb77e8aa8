import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BuiltInExerciseId } from '../../data/catalog/builtInExercises';
import {
  getDemonstration,
  getExerciseAppearance,
} from '../../data/demonstrations/findDemonstration';
import type { ExerciseCategory } from '../../domain/exercise';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { AnimatedFigure } from './AnimatedFigure';
import { StillFigures } from './StillFigures';

interface ExerciseDemonstrationProps {
  exerciseId: BuiltInExerciseId;
  category: ExerciseCategory;
  isPlaying: boolean;
  height: number;
  accessibilityLabel: string;
}

/** Fills its parent's width. */
export function ExerciseDemonstration({
  exerciseId,
  category,
  isPlaying,
  height,
  accessibilityLabel,
}: ExerciseDemonstrationProps): ReactElement {
  const isAnimated = !useReducedMotion();
  const appearance = useMemo(
    () => getExerciseAppearance(exerciseId, category),
    [exerciseId, category],
  );
  const demonstration = getDemonstration(exerciseId);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.container, { height }]}
    >
      {isAnimated ? (
        <AnimatedFigure
          key={exerciseId}
          demonstration={demonstration}
          appearance={appearance}
          isPlaying={isPlaying}
        />
      ) : (
        <StillFigures demonstration={demonstration} appearance={appearance} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
