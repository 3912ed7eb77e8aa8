import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { durations } from '../../theme/motion';
import { radii } from '../../theme/radii';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** The picture of a switch. `SwitchRow` is the control. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const duration = useReducedMotion() ? 0 : durations.fast;
  const trackColor = isOn ? colors.accentFill : colors.outline;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, { duration }),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration }) },
    ],
  }));
  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: colors.switchThumb },
          thumbStyle,
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
