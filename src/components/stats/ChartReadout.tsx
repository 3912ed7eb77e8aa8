import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { capitalizeText } from '../../i18n/formatPastDates';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import type { ChartBar } from './chartLayout';

interface ChartReadoutProps {
  bar: ChartBar;
  onOpenDay?: () => void;
}

export function ChartReadout({
  bar,
  onOpenDay,
}: ChartReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  return (
    <View
      style={[
        styles.readout,
        !isLargeText && styles.row,
        { borderColor: colors.border },
      ]}
    >
      <View
        accessible
        role="status"
        aria-live="polite"
        style={[styles.texts, !isLargeText && !onOpenDay && styles.row]}
      >
        <AppText variant="caption" tone="textSecondary" style={styles.title}>
          {capitalizeText(bar.title)}
        </AppText>
        <AppText variant="caption" weight="bold">
          {bar.valueText}
        </AppText>
      </View>
      {onOpenDay && (
        <Button
          label={t('stats.viewDay')}
          variant="tint"
          size="small"
          onPress={onOpenDay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    paddingTop: spacing.cardGap,
    borderTopWidth: 1,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  texts: { flexGrow: 1, flexShrink: 1, columnGap: spacing.sm },
  title: { flexShrink: 1 },
});
