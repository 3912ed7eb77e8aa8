import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { useReturnToList } from '../navigation/useReturnToList';
import { DaySheetProvider } from './day/DaySheetProvider';
import { ExerciseStatsPane } from './stats/ExerciseStatsPane';

export function ExerciseStatsScreen({
  navigation,
  route,
}: RootScreenProps<'ExerciseStats'>): ReactElement {
  const { exerciseId } = route.params;
  useReturnToList('Stats', exerciseId);

  return (
    <Screen hasReadableWidth hasEdgeToEdgeScroll>
      <DaySheetProvider>
        <ExerciseStatsPane
          exerciseId={exerciseId}
          onBack={() => navigation.goBack()}
        />
      </DaySheetProvider>
    </Screen>
  );
}
