import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StatsArtwork } from '../../components/stats/StatsArtwork';
import type { TrainingDay } from '../../domain/trainingDay';

interface NoWorkoutsProps {
  today: TrainingDay;
}

export function NoWorkouts({ today }: NoWorkoutsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasActiveGoal = [...today.goals.values()].some(goal => goal.active);
  return (
    <ScrollContent>
      <EmptyState
        artwork={<StatsArtwork />}
        title={t('stats.empty.title')}
        message={t('stats.empty.message')}
        action={
          hasActiveGoal
            ? {
                label: t('stats.empty.startWorkout'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
              }
            : {
                label: t('stats.empty.chooseExercise'),
                onPress: () => navigation.navigate('Catalog'),
              }
        }
      />
    </ScrollContent>
  );
}
