import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseCategory } from '../../domain/exercise';
import { useTheme } from '../../hooks/useTheme';
import { getTint } from '../../theme/tint';
import { Artwork } from './Artwork';

const CORNER_RADIUS_RATIO = 0.3;
const GLYPH_SIZE_RATIO = 0.55;
/** Keeps the glyph legible on a small badge. */
const MIN_GLYPH_SIZE = 14;

interface CategoryIconProps {
  category: ExerciseCategory;
  /** The side of the tile: 44 on a card, and at least 18 as a badge. */
  size: number;
}

export function CategoryIcon({
  category,
  size,
}: CategoryIconProps): ReactElement {
  const color = useTheme().colors.categories[category];
  const glyphSize = Math.max(
    MIN_GLYPH_SIZE,
    Math.round(size * GLYPH_SIZE_RATIO),
  );
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * CORNER_RADIUS_RATIO,
    backgroundColor: getTint(color),
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Artwork name={`category-${category}`} width={glyphSize} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
