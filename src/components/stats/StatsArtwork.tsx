import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { MascotArtwork } from '../artwork/MascotArtwork';

const BARS = [
  { height: 32, colorName: 'track' },
  { height: 58, colorName: 'neutralData' },
  { height: 92, colorName: 'accentFill' },
] as const;

export function StatsArtwork(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <MascotArtwork stage={2} size={132} />
      {BARS.map(({ height, colorName }) => (
        <View
          key={colorName}
          style={[styles.bar, { height, backgroundColor: colors[colorName] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: spacing.lg,
  },
  bar: {
    width: 24,
    marginRight: 6,
    marginBottom: spacing.md,
    borderRadius: radii.small,
  },
});
