import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { durations, springs } from '../../theme/motion';
import { BARBELL_WIDTH, type Bounds } from './barbellLayout';

const UNLOAD_TIMING = { duration: durations.fast };
// By default Reanimated skips every animation under reduced motion, fades included.
const FADE_TIMING = {
  duration: durations.fast,
  reduceMotion: ReduceMotion.Never,
};
/** The progress from which a sliding part is fully opaque. */
const OPAQUE_PROGRESS = 0.3;

interface SlidingPairProps {
  /** The loaded position on the right sleeve. */
  bounds: Bounds;
  /** Points per viewBox unit. */
  scale: number;
  isLoaded: boolean;
  /** Read on mount only; the pair animates at once if `isLoaded` differs. */
  isInitiallyLoaded: boolean;
  delayMs: number;
  /** Replaces the slide and its delay with a fade. */
  isMotionReduced: boolean;
  /** Set on the right copy only. */
  testID?: string;
  children: ReactNode;
}

/** Draws `children` on both sleeves, and slides them on and off the ends of the bar. */
export function SlidingPair({
  bounds,
  scale,
  isLoaded,
  isInitiallyLoaded,
  delayMs,
  isMotionReduced,
  testID,
  children,
}: SlidingPairProps): ReactElement {
  // 0 is the end of the bar and 1 is the loaded position.
  const progress = useSharedValue(isInitiallyLoaded ? 1 : 0);
  const targetProgressRef = useRef(isInitiallyLoaded ? 1 : 0);

  useEffect(() => {
    const targetProgress = isLoaded ? 1 : 0;
    if (targetProgressRef.current === targetProgress) {
      return;
    }
    targetProgressRef.current = targetProgress;
    if (isMotionReduced) {
      progress.set(withTiming(targetProgress, FADE_TIMING));
    } else if (isLoaded) {
      progress.set(withDelay(delayMs, withSpring(1, springs.settle)));
    } else {
      progress.set(withDelay(delayMs, withTiming(0, UNLOAD_TIMING)));
    }
  }, [delayMs, isLoaded, isMotionReduced, progress]);

  const slideDistance = isMotionReduced
    ? 0
    : (BARBELL_WIDTH - bounds.x) * scale;
  const opaqueProgress = isMotionReduced ? 1 : OPAQUE_PROGRESS;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() / opaqueProgress),
    // The absolute value turns the spring's overshoot into a rebound, so that
    // a plate never overlaps its inner neighbor.
    transform: [{ translateX: Math.abs(1 - progress.get()) * slideDistance }],
  }));

  const partStyle = [
    styles.part,
    {
      left: bounds.x * scale,
      top: bounds.y * scale,
      width: bounds.width * scale,
      height: bounds.height * scale,
    },
    animatedStyle,
  ];

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.mirror]}>
        <Animated.View style={partStyle}>{children}</Animated.View>
      </View>
      <Animated.View style={partStyle} testID={testID}>
        {children}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  part: { position: 'absolute' },
  mirror: { transform: [{ scaleX: -1 }] },
});
