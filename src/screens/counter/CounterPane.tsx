import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailHeader } from '../../components/common/DetailHeader';
import { IconButton } from '../../components/common/IconButton';
import type { GoalRevision } from '../../domain/goal';
import { useExerciseResolver } from '../../hooks/useExerciseResolver';
import { useStores } from '../../hooks/useStores';
import { formatGoal } from '../../i18n/formatAmounts';
import { UnlockNotice } from '../gym/UnlockNotice';
import { CounterMenu } from './CounterMenu';
import { RepCounter } from './RepCounter';
import { TimedCounter } from './TimedCounter';

interface CounterPaneProps {
  goal: GoalRevision;
  /** Omitted beside Home on a tablet. */
  onBack?: () => void;
}

/** Give it the exercise id as its `key`. */
export function CounterPane({ goal, onBack }: CounterPaneProps): ReactElement {
  const { exerciseId } = goal;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exercise = useExerciseResolver()(exerciseId);
  const { openCounter, registerTouch } =
    useStores().counterSessionStore.getState();

  useFocusEffect(
    useCallback(() => openCounter(exerciseId), [exerciseId, openCounter]),
  );

  return (
    <View style={styles.pane} onTouchStart={registerTouch}>
      <DetailHeader
        title={exercise.name}
        subtitle={formatGoal(t, exercise.mode, goal)}
        onBack={onBack}
        actions={
          <>
            <IconButton
              icon={ChartColumn}
              label={t('home.menu.stats')}
              onPress={() =>
                navigation.navigate('ExerciseStats', { exerciseId })
              }
            />
            <CounterMenu exercise={exercise} />
          </>
        }
      />
      {exercise.mode === 'timed' ? (
        <TimedCounter goal={goal} />
      ) : (
        <RepCounter exerciseName={exercise.name} goal={goal} />
      )}
      <UnlockNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
