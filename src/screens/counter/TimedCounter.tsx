import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CounterCard } from '../../components/counter/CounterCard';
import { CounterControls } from '../../components/counter/CounterControls';
import { TimeBanner } from '../../components/counter/TimeBanner';
import { TimerButtons } from '../../components/counter/TimerButtons';
import type { GoalRevision } from '../../domain/goal';
import { useFormatters } from '../../hooks/useFormatters';
import { useStores } from '../../hooks/useStores';
import { useTimerStatus } from '../../hooks/useTimerStatus';
import { useCounterContent } from './useCounterContent';

interface TimedCounterProps {
  goal: GoalRevision;
}

export function TimedCounter({ goal }: TimedCounterProps): ReactElement {
  const { exerciseId } = goal;
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { timerStore } = useStores();
  const { startTimer, pauseTimer, stopTimer } = timerStore.getState();
  const { content, restSeconds, acceptsSingleTouches } = useCounterContent(
    goal,
    'timed',
  );
  const { timerState, elapsedSeconds } = useTimerStatus(exerciseId);

  const card = (
    <CounterCard
      {...content}
      banner={
        <TimeBanner
          icon={Timer}
          seconds={elapsedSeconds}
          isRunning={timerState === 'running'}
        />
      }
      hint={
        restSeconds === null
          ? t(`timer.hints.${timerState}`)
          : `${t('counter.rest')} ${formatDuration(restSeconds * 1000)}`
      }
    />
  );
  return (
    <CounterControls card={card} areButtonsEnabled={acceptsSingleTouches}>
      <TimerButtons
        timerState={timerState}
        onStart={() => void startTimer(exerciseId)}
        onPause={() => void pauseTimer()}
        onStop={() => void stopTimer(exerciseId)}
      />
    </CounterControls>
  );
}
