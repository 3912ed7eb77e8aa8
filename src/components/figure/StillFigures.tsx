import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Appearance } from '../../domain/figure/artwork/appearance';
import type { Demonstration } from '../../domain/figure/demonstration';
import { drawStartAndEnd } from '../../domain/figure/stills';
import { spacing } from '../../theme/spacing';
import { FigurePicture } from './FigurePicture';

interface StillFiguresProps {
  demonstration: Demonstration;
  appearance: Appearance;
}

export function StillFigures({
  demonstration,
  appearance,
}: StillFiguresProps): ReactElement {
  const pictures = useMemo(
    () => drawStartAndEnd(demonstration, appearance),
    [demonstration, appearance],
  );
  return (
    <View style={styles.row}>
      {pictures.map((picture, index) => (
        <View key={index} style={styles.pose} testID="figure-still">
          <FigurePicture picture={picture} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  pose: { flex: 1 },
});
