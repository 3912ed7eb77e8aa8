import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChartBar } from './chartLayout';

interface AccessibleBarsProps {
  bars: readonly ChartBar[];
  onSelect: (barKey: string) => void;
}

/** One invisible column per bar, which a screen reader reads and activates. */
export const AccessibleBars = memo(function AccessibleBarsView({
  bars,
  onSelect,
}: AccessibleBarsProps): ReactElement {
  const { t } = useTranslation();
  const actions = [{ name: 'activate', label: t('stats.selectBar') }];
  return (
    <View style={styles.row}>
      {bars.map(({ key, title, valueText }) => (
        <View
          key={key}
          accessible
          role="img"
          aria-label={`${title}, ${valueText}`}
          accessibilityActions={actions}
          onAccessibilityAction={() => onSelect(key)}
          style={styles.column}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
