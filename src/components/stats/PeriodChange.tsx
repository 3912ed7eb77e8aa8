import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';

interface PeriodChangeProps {
  /** Negative for a decrease. */
  percentage: number;
  dayCount: number;
}

export function PeriodChange({
  percentage,
  dayCount,
}: PeriodChangeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const values = { percent: formatPercent(Math.abs(percentage)), dayCount };
  const text = t('stats.change.text', values);
  const direction = percentage > 0 ? 'increase' : 'decrease';
  const iconColor = percentage > 0 ? colors.accent : colors.textSecondary;
  return (
    <View
      accessible
      role="group"
      aria-label={
        percentage === 0 ? text : t(`stats.change.${direction}`, values)
      }
      style={styles.row}
    >
      {percentage !== 0 && (
        <View style={percentage < 0 && styles.inverted}>
          <Triangle color={iconColor} fill={iconColor} size={11} />
        </View>
      )}
      <AppText variant="caption" tone="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  inverted: { transform: [{ rotate: '180deg' }] },
  text: { flexShrink: 1 },
});
