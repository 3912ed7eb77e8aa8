import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Barbell } from '../components/barbell/Barbell';
import { EmptyDetailPane } from '../components/common/EmptyDetailPane';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { TwoPane } from '../components/common/TwoPane';
import { WelcomeCard } from '../components/home/WelcomeCard';
import { useActiveGoal } from '../hooks/useActiveGoal';
import { useActiveGoals } from '../hooks/useActiveGoals';
import { useLayout } from '../hooks/useLayout';
import { useStores } from '../hooks/useStores';
import { useStoreValue } from '../hooks/useStoreValue';
import type { TabScreenProps } from '../navigation/routes';
import { useListSelection } from '../navigation/useListSelection';
import { HomeAdBanner } from './ads/HomeAdBanner';
import { CounterPane } from './counter/CounterPane';
import { HomeHeader } from './home/HomeHeader';
import { HomeList } from './home/HomeList';

export function HomeScreen({
  navigation,
}: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { isTwoPane } = useLayout();
  const goals = useActiveGoals();
  const { selectedExerciseId, openDetail } = useListSelection();
  // The list marks the selection first, and its Counter follows in a time-sliced render.
  const selectedGoal = useActiveGoal(useDeferredValue(selectedExerciseId));
  const plateThemeId = useStoreValue(
    useStores().settingsStore,
    state => state.settings.plateThemeId,
  );

  if (goals.length === 0) {
    return (
      <Screen hasReadableWidth>
        <HomeHeader hasActions={false} />
        <ScrollContent>
          <WelcomeCard onAddExercise={() => navigation.navigate('Catalog')} />
        </ScrollContent>
        <HomeAdBanner />
      </Screen>
    );
  }

  return (
    <Screen hasReadableWidth={!isTwoPane}>
      <TwoPane
        list={
          <>
            <HomeList
              goals={goals}
              selectedExerciseId={selectedExerciseId}
              onOpenExercise={openDetail}
            />
            <HomeAdBanner />
          </>
        }
        detail={
          selectedGoal ? (
            <CounterPane key={selectedGoal.exerciseId} goal={selectedGoal} />
          ) : (
            <EmptyDetailPane
              artwork={
                <Barbell
                  plateThemeId={plateThemeId}
                  setCount={5}
                  plateCount={2}
                  width={260}
                />
              }
              title={t('home.noSelection.title')}
              message={t('home.noSelection.message')}
            />
          )
        }
      />
    </Screen>
  );
}
