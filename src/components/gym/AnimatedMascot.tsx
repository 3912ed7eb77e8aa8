import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { MascotStage } from '../../domain/rewards/mascot';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { springs } from '../../theme/motion';
import { MascotArtwork } from '../artwork/MascotArtwork';
import { EffectPlayer } from './EffectPlayer';

const IDLE_CYCLE_MS = 3_600;
const JUMP_HEIGHT_RATIO = 0.12;
/** The first stages fill only the lower middle of their square. */
const ARTWORK_SCALES: Record<MascotStage, number> = {
  1: 1.4,
  2: 1.2,
  3: 1.05,
  4: 1,
  5: 1,
};

interface AnimatedMascotProps {
  stage: MascotStage;
  size: number;
  /** The mascot jumps each time this rises above 0. */
  jumpCount: number;
}

export function AnimatedMascot({
  stage,
  size,
  jumpCount,
}: AnimatedMascotProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isAppActive = useIsAppActive();
  /** In cycles. */
  const idlePhase = useSharedValue(0);
  /** 1 is the top of the jump, and a negative value is a crouch. */
  const jumpProgress = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      if (isAppActive && !isMotionReduced) {
        idlePhase.set(
          withRepeat(
            withTiming(idlePhase.get() + 1, {
              duration: IDLE_CYCLE_MS,
              easing: Easing.linear,
            }),
            -1,
          ),
        );
      }
      return () => cancelAnimation(idlePhase);
    }, [idlePhase, isAppActive, isMotionReduced]),
  );

  useEffect(() => {
    if (jumpCount > 0 && !isMotionReduced) {
      jumpProgress.set(
        withSequence(
          withTiming(-0.4, { duration: 110 }),
          withTiming(1, { duration: 220, easing: Easing.out(Easing.quad) }),
          withSpring(0, springs.bounce),
        ),
      );
    }
  }, [isMotionReduced, jumpCount, jumpProgress]);

  const motionStyle = useAnimatedStyle(() => {
    const idleAngle = 2 * Math.PI * idlePhase.get();
    const stretch = 0.015 * Math.sin(2 * idleAngle) + 0.08 * jumpProgress.get();
    const jumpHeight = Math.max(0, jumpProgress.get()) * JUMP_HEIGHT_RATIO;
    return {
      transform: [
        // Half of the stretch keeps the feet on the ground.
        { translateY: -size * (jumpHeight + stretch / 2) },
        { rotate: `${1.2 * Math.sin(idleAngle)}deg` },
        { scaleX: 1 - stretch },
        { scaleY: 1 + stretch },
      ],
    };
  });

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {jumpCount > 0 && (
        <View style={styles.hearts}>
          <EffectPlayer effectId="hearts" playCount={jumpCount} />
        </View>
      )}
      <Animated.View style={motionStyle}>
        <MascotArtwork stage={stage} size={size * ARTWORK_SCALES[stage]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'flex-end' },
  hearts: {
    position: 'absolute',
    top: -80,
    right: -60,
    bottom: 0,
    left: -60,
    pointerEvents: 'none',
  },
});
