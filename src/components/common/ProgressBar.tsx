import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { durations } from '../../theme/motion';
import { radii } from '../../theme/radii';
import { clampFraction, getProgressAccessibilityProps } from './progress';

export interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  /** The name for screen readers, which skip a bar without one. */
  label?: string;
  color?: string;
  /** Pass `colors.heroTrack` on a hero card. */
  trackColor?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

function ProgressBarView({
  fraction,
  label,
  color,
  trackColor,
  height = 8,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const duration = useReducedMotion() ? 0 : durations.progress;
  const width = `${clampFraction(fraction) * 100}%` as const;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration }),
  }));
  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      style={[
        styles.track,
        { height, backgroundColor: trackColor ?? colors.track },
        style,
      ]}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: color ?? colors.accentFill },
          fillStyle,
        ]}
      />
    </View>
  );
}

/** Memoized, so that a rep renders one segment of a `SegmentedBar`. */
export const ProgressBar = memo(ProgressBarView);

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
