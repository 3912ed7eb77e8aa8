import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryOverview } from '../../domain/backup';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Skeleton } from '../common/Skeleton';

const SKELETON_HEIGHT = 72;

interface OverviewFiguresProps {
  /** `null` while the history is loading. */
  overview: HistoryOverview | null;
  labelTone: 'textSecondary' | 'heroTextSecondary';
}

export function OverviewFigures({
  overview,
  labelTone,
}: OverviewFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatMonthDayYear } = useFormatters();
  if (!overview) {
    return <Skeleton height={SKELETON_HEIGHT} />;
  }

  const { dateRange, activeDayCount, totalReps, exerciseCount } = overview;
  const figures = [
    { label: t('backup.overview.activeDays'), value: activeDayCount },
    { label: t('backup.overview.exercises'), value: exerciseCount },
    { label: t('backup.overview.reps'), value: totalReps },
  ];
  const dateRangeText = dateRange
    ? [...new Set([dateRange.startDate, dateRange.endDate])]
        // No-break spaces wrap the range between its dates.
        .map(date => formatMonthDayYear(date).replaceAll(' ', '\u00A0'))
        .join(' – ')
    : t('backup.overview.noWorkouts');
  return (
    <View style={styles.container}>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="value" fontSize={24} isFigure>
              {formatNumber(value)}
            </AppText>
            <AppText variant="caption" tone={labelTone}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" tone={labelTone}>
        {dateRangeText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  figure: { minWidth: '28%' },
});
