import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OverallStats } from '../../domain/statistics/overallStats';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { PeriodChange } from './PeriodChange';

interface TotalSummaryProps {
  stats: OverallStats;
}

export function TotalSummary({ stats }: TotalSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { mode, totalReps, timedMinutes, changePercentage, dayCount } = stats;
  const label = t(`stats.total.${mode}`);
  const unit = mode === 'timed' ? ` ${t('stats.minuteUnit')}` : '';
  return (
    <View style={styles.summary}>
      <View
        accessible
        role="group"
        aria-label={`${label}, ${formatNumber(totalReps)}${unit}`}
        style={styles.column}
      >
        <AppText variant="label" tone="textSecondary">
          {label}
        </AppText>
        <AppText variant="display" isFigure>
          {formatNumber(totalReps)}
          <AppText weight="medium" tone="textSecondary" isFigure>
            {unit}
          </AppText>
        </AppText>
      </View>
      <View style={styles.column}>
        {changePercentage !== null && (
          <PeriodChange percentage={changePercentage} dayCount={dayCount} />
        )}
        {totalReps === 0 && (
          <AppText variant="caption" tone="textSecondary">
            {t('stats.noPeak')}
          </AppText>
        )}
        {mode === 'reps' && timedMinutes > 0 && (
          <AppText variant="caption" tone="textSecondary">
            {t('stats.timedMinutes', { minutes: timedMinutes })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  column: { maxWidth: '100%' },
});
