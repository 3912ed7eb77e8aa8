import type { ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

import type { GradientStop } from './plateMaterials';

interface PlateGradientProps {
  id: string;
  stops: GradientStop[];
  isHorizontal?: boolean;
}

export function PlateGradient({
  id,
  stops,
  isHorizontal = false,
}: PlateGradientProps): ReactElement {
  return (
    <LinearGradient id={id} x2={isHorizontal ? 1 : 0} y2={isHorizontal ? 0 : 1}>
      {stops.map(([offset, color, opacity], index) => (
        <Stop
          key={index}
          offset={offset}
          stopColor={color}
          stopOpacity={opacity}
        />
      ))}
    </LinearGradient>
  );
}
