import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { PASSCODE_LENGTH } from '../../domain/lock';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';

const SHAKE_OFFSETS = [-14, 12, -9, 6, -3, 0];
const SHAKE_STEP_MS = 55;

interface PasscodeDotsProps {
  digitCount: number;
  /** The dots shake when this becomes true. */
  isRejected: boolean;
}

export function PasscodeDots({
  digitCount,
  isRejected,
}: PasscodeDotsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shouldShake = !useReducedMotion() && isRejected;
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  useEffect(() => {
    if (shouldShake) {
      const steps = SHAKE_OFFSETS.map(stepOffset =>
        withTiming(stepOffset, { duration: SHAKE_STEP_MS }),
      );
      offset.set(withSequence(...steps));
    }
  }, [offset, shouldShake]);

  const filledColor = isRejected ? colors.danger : colors.accentFill;
  const filledStyle = {
    backgroundColor: filledColor,
    borderColor: filledColor,
  };
  const emptyStyle = { borderColor: colors.outline };
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('lock.digitsEntered', {
        value: digitCount,
        total: PASSCODE_LENGTH,
      })}
      style={[styles.dots, shakeStyle]}
    >
      {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount ? filledStyle : emptyStyle]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 18 },
  dot: { width: 16, height: 16, borderRadius: radii.pill, borderWidth: 2 },
});
