import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/spacing';
import { BADGE_HEIGHT } from './Badge';

interface ChipRadioGroupProps {
  /** The group's name for screen readers. */
  label: string;
  children: ReactNode;
}

export function ChipRadioGroup({
  label,
  children,
}: ChipRadioGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    // Keeps the touch targets of adjacent rows from overlapping.
    rowGap: sizes.touchTarget - BADGE_HEIGHT,
    paddingBottom: spacing.xs,
  },
});
