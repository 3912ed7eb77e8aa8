import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import {
  BARBELL_HEIGHT,
  BARBELL_WIDTH,
  type PlatePosition,
} from './barbellLayout';

/** A narrower plate is outlined by a single line. */
const MIN_RECTANGLE_WIDTH = 7;
const INSET = 1;

interface PlateOutlinesProps {
  positions: PlatePosition[];
}

/** Dashed outlines of the missing plates, on both sleeves. */
export function PlateOutlines({ positions }: PlateOutlinesProps): ReactElement {
  const { colors } = useTheme();
  const outlines = positions.map(({ plate: { x, y, width, height } }) =>
    width < MIN_RECTANGLE_WIDTH ? (
      <Path key={x} d={`M${x + width / 2} ${y}v${height}`} />
    ) : (
      <Rect
        key={x}
        x={x + INSET}
        y={y + INSET}
        width={width - 2 * INSET}
        height={height - 2 * INSET}
        rx={2.6}
      />
    ),
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${BARBELL_WIDTH} ${BARBELL_HEIGHT}`}
      >
        <G
          fill="none"
          stroke={colors.textSecondary}
          strokeOpacity={0.65}
          strokeWidth={0.9}
          strokeDasharray="3 2.5"
        >
          {outlines}
          <G transform={[-1, 0, 0, 1, BARBELL_WIDTH, 0]}>{outlines}</G>
        </G>
      </Svg>
    </View>
  );
}
