import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { useActiveGoal } from '../hooks/useActiveGoal';
import type { RootScreenProps } from '../navigation/routes';
import { useReturnToList } from '../navigation/useReturnToList';
import { CounterPane } from './counter/CounterPane';

export function CounterScreen({
  navigation,
  route,
}: RootScreenProps<'Counter'>): ReactElement {
  const { exerciseId } = route.params;
  const goal = useActiveGoal(exerciseId);
  useReturnToList('Home', exerciseId);

  // The goal ends when the exercise is removed, or when travel moves today before its first date.
  useFocusEffect(
    useCallback(() => {
      if (!goal) {
        navigation.goBack();
      }
    }, [goal, navigation]),
  );

  return (
    <Screen>
      {goal && (
        <CounterPane
          key={exerciseId}
          goal={goal}
          onBack={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
