import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { ExerciseMode } from '../../domain/exercise';
import type { SetProgress } from '../../domain/setProgress';
import { useFormatters } from '../../hooks/useFormatters';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { formatAmount } from '../../i18n/formatAmounts';
import { springs } from '../../theme/motion';
import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';

const POP_DURATION_MS = 60;

interface CountRingProps {
  reps: number;
  progress: SetProgress;
  mode: ExerciseMode;
  size: number;
}

/** The largest font size, relative to the ring, at which `reps` fits inside it. */
function getFontSizeRatio(reps: number): number {
  if (reps < 100) {
    return 0.44;
  }
  return reps < 1_000 ? 0.37 : 0.26;
}

export function CountRing({
  reps,
  progress,
  mode,
  size,
}: CountRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const isMotionReduced = useReducedMotion();
  const previousRepsRef = useRef(reps);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (reps !== previousRepsRef.current && !isMotionReduced) {
      const peakScale = reps > previousRepsRef.current ? 1.12 : 0.88;
      scale.set(
        withSequence(
          withTiming(peakScale, { duration: POP_DURATION_MS }),
          withSpring(1, springs.bounce),
        ),
      );
    }
    previousRepsRef.current = reps;
  }, [isMotionReduced, reps, scale]);

  return (
    <ProgressRing
      fraction={progress.fraction}
      size={size}
      strokeWidth={Math.round(size / 20)}
      trackColor={colors.heroTrack}
    >
      <Animated.View style={scaleStyle}>
        <AppText
          testID="rep-count"
          variant="count"
          fontSize={size * getFontSizeRatio(reps)}
          isFigure
          align="center"
          style={{ width: size }}
        >
          {formatNumber(reps)}
        </AppText>
      </Animated.View>
      <AppText
        weight="semiBold"
        fontSize={Math.max(12, size * 0.06)}
        maxFontScale={1}
        tone="heroTextSecondary"
        style={{ marginTop: reps < 1_000 ? -size * 0.025 : size * 0.01 }}
      >
        {t('counter.ofTarget', {
          amount: formatAmount(t, mode, progress.dailyTarget),
        })}
      </AppText>
    </ProgressRing>
  );
}
