import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { durations } from '../../theme/motion';
import { clampFraction } from './progress';
import type { ProgressBarProps } from './ProgressBar';

interface ProgressRingProps extends Pick<
  ProgressBarProps,
  'fraction' | 'trackColor'
> {
  /** The outer diameter. */
  size: number;
  strokeWidth: number;
  /** Centred in the ring, and not clipped by it. */
  children?: ReactNode;
}

/** Decorative: the text in or beside it must state the progress. */
export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  trackColor,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const duration = useReducedMotion() ? 0 : durations.progress;
  const percentage = clampFraction(fraction) * 100;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      {/* The library renders on every animation frame, so `children` stay outside it. */}
      <AnimatedCircularProgress
        size={size}
        width={strokeWidth}
        prefill={percentage}
        fill={percentage}
        duration={duration}
        rotation={0}
        lineCap="round"
        tintColor={colors.accentFill}
        backgroundColor={trackColor ?? colors.track}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
