import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { getDayStyle, type DayAppearance } from './dayAppearance';

interface CalendarLegendProps {
  entries: readonly { appearance: DayAppearance; label: string }[];
}

/** Hidden from screen readers, which get the status in each day's label. */
export function CalendarLegend({ entries }: CalendarLegendProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ appearance, label }) => (
        <View key={appearance} style={styles.entry}>
          <View
            style={[styles.swatch, getDayStyle(appearance, colors).tileStyle]}
          />
          <AppText variant="caption" tone="textSecondary" maxFontScale={1.5}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 14,
    rowGap: spacing.xs,
    marginTop: spacing.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 13, height: 13, borderRadius: 4 },
});
