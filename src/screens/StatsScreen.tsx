import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyDetailPane } from '../components/common/EmptyDetailPane';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { TwoPane } from '../components/common/TwoPane';
import { StatsArtwork } from '../components/stats/StatsArtwork';
import { StatsSkeleton } from '../components/stats/StatsSkeleton';
import { calculateLifetimeTotals } from '../domain/history';
import { useLayout } from '../hooks/useLayout';
import { useTimeline } from '../hooks/useTimeline';
import { useListSelection } from '../navigation/useListSelection';
import { DaySheetProvider } from './day/DaySheetProvider';
import { ExerciseStatsPane } from './stats/ExerciseStatsPane';
import { NoWorkouts } from './stats/NoWorkouts';
import { OverviewPane } from './stats/OverviewPane';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const timeline = useTimeline();
  const { selectedExerciseId, openDetail } = useListSelection();
  const { isTwoPane } = useLayout();
  const header = (
    <TabHeader eyebrow={t('stats.eyebrow')} title={t('navigation.stats')} />
  );

  if (!timeline) {
    return (
      <Screen hasReadableWidth={!isTwoPane}>
        <TwoPane
          list={
            <>
              {header}
              <StatsSkeleton chartPosition="aboveTiles" />
            </>
          }
          detail={null}
        />
      </Screen>
    );
  }
  if (
    calculateLifetimeTotals(timeline.history, timeline.today).activeDayCount ===
    0
  ) {
    return (
      <Screen hasReadableWidth>
        {header}
        <NoWorkouts today={timeline.today} />
      </Screen>
    );
  }
  return (
    <Screen hasReadableWidth={!isTwoPane}>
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
              <EmptyDetailPane
                artwork={<StatsArtwork />}
                title={t('stats.noSelection.title')}
                message={t('stats.noSelection.message')}
              />
            )
          }
        />
      </DaySheetProvider>
    </Screen>
  );
}
