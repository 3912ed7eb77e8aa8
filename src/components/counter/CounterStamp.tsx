import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { durations, springs } from '../../theme/motion';
import { spacing } from '../../theme/spacing';
import { DoneStamp } from '../common/DoneStamp';

/** The banner height that fits the stamp at full size. */
const FULL_SIZE_HEIGHT = 88;

interface CounterStampProps {
  /** Defined when the stamp mounts because the goal was just reached. */
  animationId: number | undefined;
  isInCorner: boolean;
  ringSize: number;
  bannerHeight: number;
}

/** Positioned from the ring's centre: above the ring, or on its upper right. */
export function CounterStamp({
  animationId,
  isInCorner,
  ringSize,
  bannerHeight,
}: CounterStampProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const entryProgress = useSharedValue(animationId === undefined ? 1 : 0);
  const cornerProgress = useSharedValue(Number(isInCorner));
  const bannerOffset = -(ringSize + bannerHeight) / 2 - spacing.xs;

  useEffect(() => {
    entryProgress.set(
      isMotionReduced
        ? withTiming(1, {
            duration: durations.fast,
            reduceMotion: ReduceMotion.Never,
          })
        : withSpring(1, springs.settle),
    );
  }, [entryProgress, isMotionReduced]);

  useEffect(() => {
    cornerProgress.set(
      isMotionReduced
        ? Number(isInCorner)
        : withSpring(Number(isInCorner), springs.settle),
    );
  }, [cornerProgress, isInCorner, isMotionReduced]);

  const stampStyle = useAnimatedStyle(() => {
    const restingScale =
      (bannerHeight / FULL_SIZE_HEIGHT) *
      interpolate(cornerProgress.get(), [0, 1], [1, 0.62]);
    const entryScale = isMotionReduced
      ? 1
      : interpolate(entryProgress.get(), [0, 1], [2.6, 1]);
    return {
      opacity: Math.min(1, entryProgress.get()),
      transform: [
        { translateX: cornerProgress.get() * ringSize * 0.35 },
        {
          translateY: interpolate(
            cornerProgress.get(),
            [0, 1],
            [bannerOffset, -ringSize * 0.41],
          ),
        },
        { scale: restingScale * entryScale },
      ],
    };
  });

  return (
    <Animated.View style={[styles.stamp, stampStyle]}>
      <DoneStamp size="large" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Wider than the ring, so that a small ring does not truncate the text before it is scaled.
  stamp: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -80,
    right: -80,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
