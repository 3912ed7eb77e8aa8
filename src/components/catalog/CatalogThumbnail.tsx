import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NamedExercise } from '../../data/resolveExercise';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { CategoryIcon } from '../artwork/CategoryIcon';
import { ExerciseThumbnail } from '../figure/ExerciseThumbnail';

const TILE_SIZE = 58;
const FIGURE_SIZE = 50;
const BADGE_SIZE = 20;

interface CatalogThumbnailProps {
  exercise: NamedExercise;
}

/** A still figure with the category icon on its corner, or the icon alone for a custom exercise. */
export function CatalogThumbnail({
  exercise: { id, category, isCustom },
}: CatalogThumbnailProps): ReactElement {
  const { colors } = useTheme();
  if (isCustom) {
    return <CategoryIcon category={category} size={TILE_SIZE} />;
  }
  return (
    <View style={[styles.tile, { backgroundColor: colors.raised }]}>
      <ExerciseThumbnail
        exerciseId={id}
        category={category}
        size={FIGURE_SIZE}
      />
      <View style={[styles.badge, { backgroundColor: colors.card }]}>
        <CategoryIcon category={category} size={BADGE_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -4,
    left: -4,
    padding: 2,
    borderRadius: radii.small,
  },
});
