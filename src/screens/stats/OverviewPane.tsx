import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { SectionLabel } from '../../components/common/SectionLabel';
import { TabHeader } from '../../components/common/TabHeader';
import { ExerciseTotalRow } from '../../components/stats/ExerciseTotalRow';
import { OverallTiles } from '../../components/stats/OverallTiles';
import { RangeSwitch } from '../../components/stats/RangeSwitch';
import { TotalSummary } from '../../components/stats/TotalSummary';
import {
  appendZeroTotals,
  calculateOverallStats,
  listTrainedExerciseIds,
} from '../../domain/statistics/overallStats';
import type { StatsRange, Timeline } from '../../domain/statistics/statsRange';
import { useExerciseResolver } from '../../hooks/useExerciseResolver';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/spacing';
import { TodayChart } from './TodayChart';
import { TrendChart } from './TrendChart';
import { useTrend } from './useTrend';

const RANGES = ['today', 'last7Days', 'last30Days'] as const;

interface OverviewPaneProps {
  timeline: Timeline;
  selectedExerciseId: string | undefined;
  onOpenExercise: (exerciseId: string) => void;
}

export function OverviewPane({
  timeline,
  selectedExerciseId,
  onOpenExercise,
}: OverviewPaneProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const resolveExercise = useExerciseResolver();
  const [range, setRange] = useState<StatsRange>('last7Days');
  const { history, today } = timeline;
  const stats = useMemo(
    () =>
      calculateOverallStats(
        timeline,
        range,
        exerciseId => resolveExercise(exerciseId).mode,
      ),
    [range, resolveExercise, timeline],
  );
  const trend = useTrend(stats);
  const trainedExerciseIds = useMemo(
    () => listTrainedExerciseIds(history.pastDays),
    [history],
  );

  return (
    <>
      <TabHeader
        eyebrow={formatDateRange(stats.startDate, today.localDate)}
        title={t('navigation.stats')}
      />
      <FlatList
        data={appendZeroTotals(stats.exerciseTotals, trainedExerciseIds)}
        keyExtractor={total => total.exerciseId}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <RangeSwitch ranges={RANGES} value={range} onChange={setRange} />
            <Card>
              <TotalSummary stats={stats} />
              {range === 'today' ? (
                <TodayChart stats={stats} />
              ) : (
                <TrendChart trend={trend} mode={stats.mode} />
              )}
            </Card>
            <OverallTiles stats={stats} today={today} />
            <SectionLabel
              label={t('stats.byExercise')}
              detail={
                range === 'today'
                  ? undefined
                  : t('stats.activeDays', { count: stats.activeDayCount })
              }
            />
          </>
        }
        renderItem={({ item: total }) => (
          <ExerciseTotalRow
            exercise={resolveExercise(total.exerciseId)}
            total={total}
            isRemoved={!today.goals.get(total.exerciseId)?.active}
            isSelected={total.exerciseId === selectedExerciseId}
            onPress={() => onOpenExercise(total.exerciseId)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.cardGap },
});
