import type { ReactElement } from 'react';
import { DetailHeader } from '../components/common/DetailHeader';
import { Screen } from '../components/common/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { useReturnToList } from '../navigation/useReturnToList';

export function ExerciseStatsScreen({
  navigation,
  route,
}: RootScreenProps<'ExerciseStats'>): ReactElement {
  const { exerciseId } = route.params;
  useReturnToList('Stats', exerciseId);
  return (
    <Screen>
      <DetailHeader title={exerciseId} onBack={() => navigation.goBack()} />
    </Screen>
  );
}
