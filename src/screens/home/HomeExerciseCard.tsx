import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseProgressCard } from '../../components/home/ExerciseProgressCard';
import { getReps } from '../../domain/daySummary';
import type { GoalRevision } from '../../domain/goal';
import { useExerciseResolver } from '../../hooks/useExerciseResolver';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useTimerStatus } from '../../hooks/useTimerStatus';
import { formatWeekdayList } from '../../i18n/formatWeekdayList';

interface HomeExerciseCardProps {
  goal: GoalRevision;
  isDue: boolean;
  isSelected: boolean;
  onOpen: (exerciseId: string) => void;
  onOpenMenu: (exerciseId: string) => void;
}

/** Each card selects its own count, so that a rep or a tick renders one card. */
export const HomeExerciseCard = memo(function HomeExerciseCardView({
  goal,
  isDue,
  isSelected,
  onOpen,
  onOpenMenu,
}: HomeExerciseCardProps): ReactElement {
  const { exerciseId } = goal;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { deviceLocale } = useServices();
  const exercise = useExerciseResolver()(exerciseId);
  const reps = useStoreValue(useStores().activityStore, state =>
    getReps(state.today.summary, exerciseId),
  );
  const { timerState, elapsedSeconds } = useTimerStatus(exerciseId);
  return (
    <ExerciseProgressCard
      exercise={exercise}
      goal={goal}
      reps={reps}
      timerText={
        timerState === 'idle'
          ? undefined
          : t(`timer.status.${timerState}`, {
              time: formatters.formatDuration(elapsedSeconds * 1000),
            })
      }
      scheduleText={
        isDue || reps > 0
          ? undefined
          : formatWeekdayList(
              formatters,
              goal.scheduledWeekdays,
              deviceLocale.getFirstWeekday(),
            )
      }
      isSelected={isSelected}
      onPress={() => onOpen(exerciseId)}
      onOpenMenu={() => onOpenMenu(exerciseId)}
    />
  );
});
