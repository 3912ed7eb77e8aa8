import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/artwork/CategoryIcon';
import { DetailHeader } from '../../components/common/DetailHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ExerciseTiles } from '../../components/stats/ExerciseTiles';
import { RangeSwitch } from '../../components/stats/RangeSwitch';
import { StatsSkeleton } from '../../components/stats/StatsSkeleton';
import { calculateExerciseStats } from '../../domain/statistics/exerciseStats';
import type { StatsRange } from '../../domain/statistics/statsRange';
import { useExerciseResolver } from '../../hooks/useExerciseResolver';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeline } from '../../hooks/useTimeline';
import { formatPastDate } from '../../i18n/formatPastDates';
import { sizes } from '../../theme/spacing';
import { ExerciseCalendar } from './ExerciseCalendar';
import { ExerciseCharts } from './ExerciseCharts';

const RANGES = ['last7Days', 'last30Days', 'lastYear', 'allTime'] as const;

interface ExerciseStatsPaneProps {
  exerciseId: string;
  /** Omit it in a detail pane. */
  onBack?: () => void;
}

export function ExerciseStatsPane({
  exerciseId,
  onBack,
}: ExerciseStatsPaneProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { name, category, mode } = useExerciseResolver()(exerciseId);
  const timeline = useTimeline();
  const [range, setRange] = useState<StatsRange>('allTime');
  const stats = useMemo(
    () => timeline && calculateExerciseStats(timeline, range, exerciseId),
    [exerciseId, range, timeline],
  );

  function formatSubtitle(): string {
    if (!timeline || !stats) {
      return t('navigation.stats');
    }
    const { localDate, goals } = timeline.today;
    const sinceText = t('stats.since', {
      date: formatPastDate(formatters, stats.firstDate, localDate),
    });
    return goals.get(exerciseId)?.active
      ? sinceText
      : `${sinceText} · ${t('stats.removed')}`;
  }

  return (
    <>
      <DetailHeader
        title={name}
        subtitle={formatSubtitle()}
        onBack={onBack}
        actions={<CategoryIcon category={category} size={sizes.control} />}
      />
      {timeline && stats ? (
        <ScrollContent key={exerciseId}>
          <RangeSwitch ranges={RANGES} value={range} onChange={setRange} />
          <ExerciseTiles
            stats={stats}
            mode={mode}
            todayDate={timeline.today.localDate}
          />
          <ExerciseCharts stats={stats} mode={mode} />
          <ExerciseCalendar
            exerciseId={exerciseId}
            firstDate={stats.firstDate}
          />
        </ScrollContent>
      ) : (
        <StatsSkeleton chartPosition="belowTiles" />
      )}
    </>
  );
}
