import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { AppText } from '../common/AppText';

const FLOAT_TIMING = {
  duration: 800,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

interface FloatingAmountProps {
  animationId: number | undefined;
  ringSize: number;
}

/** The "+5" that rises from the count. Under reduced motion it only fades. */
export function FloatingAmount({
  animationId,
  ringSize,
}: FloatingAmountProps): ReactElement {
  const riseDistance = useReducedMotion() ? 0 : ringSize * 0.1;
  const progress = useSharedValue(1);
  const floatStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.75, 1], [1, 1, 0]),
    transform: [{ translateY: -progress.get() * riseDistance }],
  }));

  useEffect(() => {
    if (animationId !== undefined) {
      progress.set(0);
      progress.set(withTiming(1, FLOAT_TIMING));
    }
  }, [animationId, progress]);

  return (
    <Animated.View
      testID="floating-amount"
      aria-hidden
      style={[styles.amount, { top: ringSize * 0.12 }, floatStyle]}
    >
      <AppText
        variant="display"
        fontSize={ringSize * 0.16}
        maxFontScale={1}
        isFigure
        tone="heroAccent"
      >
        +5
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  amount: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
