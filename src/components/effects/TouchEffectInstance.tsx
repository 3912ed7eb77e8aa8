import {
  useImperativeHandle,
  useMemo,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Point, TouchEffect } from '../../data/touchEffects/types';
import { AnimatedParticle } from './AnimatedParticle';
import { createParticles } from './particles';

export interface TouchEffectHandle {
  /** `point` is in dp from the top-left corner of the layer's parent. */
  playEffect(point: Point): void;
}

interface TouchEffectInstanceProps {
  ref: Ref<TouchEffectHandle>;
  effect: TouchEffect;
  seed: number;
  /** Fades out a still of the effect instead of moving its particles. */
  isMotionReduced: boolean;
}

/** One reusable play of an effect. It is invisible until played. */
export function TouchEffectInstance({
  ref,
  effect,
  seed,
  isMotionReduced,
}: TouchEffectInstanceProps): ReactElement {
  const { durationMs, stillProgress } = effect;
  const particles = useMemo(
    () => createParticles(effect, seed),
    [effect, seed],
  );
  const touchPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const progress = useSharedValue(1);
  const particleProgress = useDerivedValue(() =>
    isMotionReduced ? stillProgress : progress.get(),
  );

  useImperativeHandle(ref, () => ({
    playEffect({ x, y }) {
      touchPoint.set({ x, y });
      progress.set(0);
      progress.set(
        withTiming(1, {
          duration: durationMs,
          easing: Easing.linear,
          // The default would skip the fade that replaces the motion.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    },
  }));

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: touchPoint.get().x },
      { translateY: touchPoint.get().y },
    ],
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? 1 - progress.get() : 1,
  }));

  return (
    <Animated.View
      testID="touch-effect"
      style={[StyleSheet.absoluteFill, positionStyle, fadeStyle]}
    >
      {particles.map((particle, index) => (
        <AnimatedParticle
          key={index}
          particle={particle}
          progress={particleProgress}
        />
      ))}
    </Animated.View>
  );
}
