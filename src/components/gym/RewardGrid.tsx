import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/spacing';

interface RewardGridProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  columnCount: number;
  children: ReactNode;
}

export function RewardGrid({
  columnCount,
  children,
  ...viewProps
}: RewardGridProps): ReactElement {
  // Rounded down, so that rounding cannot wrap a row's last cell.
  const width = `${Math.floor(10_000 / columnCount - 1) / 100}%` as const;
  return (
    <View {...viewProps} style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -spacing.cardGap / 2,
  },
  cell: { padding: spacing.cardGap / 2 },
});
