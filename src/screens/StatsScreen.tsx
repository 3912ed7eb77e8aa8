import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { TwoPane } from '../components/common/TwoPane';
import { NoExerciseSelected } from '../components/stats/NoExerciseSelected';
import { StatsSkeleton } from '../components/stats/StatsSkeleton';
import { calculateLifetimeTotals } from '../domain/history';
import { useListSelection } from '../navigation/useListSelection';
import { DaySheetProvider } from './day/DaySheetProvider';
import { ExerciseStatsPane } from './stats/ExerciseStatsPane';
import { NoWorkouts } from './stats/NoWorkouts';
import { OverviewPane } from './stats/OverviewPane';
import { useTimeline } from './stats/useTimeline';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const timeline = useTimeline();
  const { selectedExerciseId, openDetail } = useListSelection();
  const hasWorkouts =
    timeline !== null &&
    calculateLifetimeTotals(timeline.history, timeline.today).activeDayCount >
      0;

  if (!hasWorkouts) {
    return (
      <Screen>
        <TabHeader eyebrow={t('stats.eyebrow')} title={t('navigation.stats')} />
        {timeline ? (
          <NoWorkouts today={timeline.today} />
        ) : (
          <StatsSkeleton chartPosition="aboveTiles" />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <DaySheetProvider>
        <TwoPane
          list={
            <OverviewPane
              timeline={timeline}
              selectedExerciseId={selectedExerciseId}
              onOpenExercise={openDetail}
            />
          }
          detail={
            selectedExerciseId ? (
              <ExerciseStatsPane exerciseId={selectedExerciseId} />
            ) : (
              <NoExerciseSelected />
            )
          }
        />
      </DaySheetProvider>
    </Screen>
  );
}
