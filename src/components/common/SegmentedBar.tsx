import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { clampFraction, getProgressAccessibilityProps } from './progress';
import { ProgressBar, type ProgressBarProps } from './ProgressBar';

/** Gaps narrow as segments are added, so that 50 segments stay visible on a small phone. */
const MAX_TOTAL_GAP_WIDTH = 56;

interface SegmentedBarProps extends Pick<
  ProgressBarProps,
  'label' | 'trackColor' | 'height'
> {
  segments: readonly Pick<ProgressBarProps, 'fraction' | 'color'>[];
}

export function SegmentedBar({
  segments,
  label,
  trackColor,
  height = 10,
}: SegmentedBarProps): ReactElement {
  const fractionSum = segments.reduce(
    (sum, segment) => sum + clampFraction(segment.fraction),
    0,
  );
  const gap = Math.min(spacing.xs, MAX_TOTAL_GAP_WIDTH / segments.length);
  return (
    <View
      {...getProgressAccessibilityProps(label, fractionSum / segments.length)}
      style={[styles.bar, { gap }]}
    >
      {segments.map(({ fraction, color }, index) => (
        <ProgressBar
          key={index}
          fraction={fraction}
          color={color}
          trackColor={trackColor}
          height={height}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  segment: { flex: 1 },
});
