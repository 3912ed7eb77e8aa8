import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientViewProps } from '../GradientView';

/** The library runs through the legacy interop layer, which lays out children incorrectly, so it gets none. */
export function DeviceGradientView({
  colors,
  angle,
}: GradientViewProps): ReactElement {
  return (
    <LinearGradient
      colors={[...colors]}
      useAngle
      angle={angle}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
