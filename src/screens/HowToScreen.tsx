import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { findBuiltInExercise } from '../data/catalog/builtInExercises';
import { useLayout } from '../hooks/useLayout';
import type { RootScreenProps } from '../navigation/routes';
import { useReturnToList } from '../navigation/useReturnToList';
import { HowToPane } from './catalog/HowToPane';

export function HowToScreen({
  navigation,
  route,
}: RootScreenProps<'HowTo'>): ReactElement {
  const { exerciseId } = route.params;
  const exercise = findBuiltInExercise(exerciseId);
  const hasTwoColumns = useLayout().isCompactLandscape;
  useReturnToList('Catalog', exerciseId);
  return (
    <Screen hasReadableWidth={!hasTwoColumns}>
      {exercise && (
        <HowToPane
          exercise={exercise}
          hasTwoColumns={hasTwoColumns}
          onBack={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
