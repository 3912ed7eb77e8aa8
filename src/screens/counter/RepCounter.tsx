import Hourglass from 'lucide-react-native/icons/hourglass';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ComboBanner } from '../../components/counter/ComboBanner';
import {
  CounterCard,
  type CounterCardHandle,
} from '../../components/counter/CounterCard';
import { CounterControls } from '../../components/counter/CounterControls';
import type { TouchPoint } from '../../components/counter/counterLayout';
import { RepButtons } from '../../components/counter/RepButtons';
import { TimeBanner } from '../../components/counter/TimeBanner';
import { getComboTier } from '../../domain/combo';
import type { GoalRevision } from '../../domain/goal';
import { calculateSetProgress } from '../../domain/setProgress';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useCounterContent } from './useCounterContent';

/** Longer than the combo timeout, so that the trainee can read the final combo after the last rep. */
const COMBO_BANNER_DURATION_MS = 3_000;

interface RepCounterProps {
  exerciseName: string;
  goal: GoalRevision;
}

export function RepCounter({
  exerciseName,
  goal,
}: RepCounterProps): ReactElement {
  const { exerciseId } = goal;
  const { t } = useTranslation();
  const { clockStore, counterStore, settingsStore } = useStores();
  const { addFiveReps, countRep, countSingleTouch, removeRep } =
    counterStore.getState();
  const { countGesture, effectId } = useStoreValue(
    settingsStore,
    state => state.settings,
  );
  const { content, result, restSeconds, acceptsSingleTouches } =
    useCounterContent(goal, 'reps');
  const combo = useStoreValue(clockStore, ({ now }) =>
    result && Math.abs(now - result.at) <= COMBO_BANNER_DURATION_MS
      ? result.combo
      : 0,
  );
  const cardRef = useRef<CounterCardHandle>(null);
  const { currentSet, dailyTarget, isCompleted } = calculateSetProgress(
    content.reps,
    goal,
  );
  const comboTier = getComboTier(combo);
  const setText = isCompleted
    ? t('counter.allSetsDone', { count: goal.setsPerDay })
    : t('counter.currentSet', { current: currentSet, total: goal.setsPerDay });

  function handleCount(point?: TouchPoint): void {
    countRep(exerciseId);
    cardRef.current?.playEffect(point);
  }

  function handleSingleTouch(point?: TouchPoint): void {
    if (countSingleTouch(exerciseId)) {
      cardRef.current?.playEffect(point);
    }
  }

  const card = (
    <CounterCard
      {...content}
      ref={cardRef}
      banner={
        restSeconds === null ? (
          comboTier && <ComboBanner tier={comboTier} combo={combo} />
        ) : (
          <TimeBanner
            icon={Hourglass}
            label={t('counter.rest')}
            seconds={restSeconds}
            isRunning
          />
        )
      }
      hint={t(
        isCompleted
          ? 'counter.extraRepsHint'
          : `counter.gestures.${countGesture}.hint`,
      )}
      touchInput={{
        gesture:
          countGesture === 'doubleTap' || acceptsSingleTouches
            ? countGesture
            : null,
        effectId,
        label: exerciseName,
        valueText: `${t('counter.progress', { reps: content.reps, target: dailyTarget })}, ${setText}`,
        onCount: handleCount,
        onSingleTouch: handleSingleTouch,
        onRemove: () => removeRep(exerciseId),
      }}
    />
  );
  return (
    <CounterControls card={card} areButtonsEnabled={acceptsSingleTouches}>
      <RepButtons
        onRemove={() => removeRep(exerciseId)}
        onAddOne={handleCount}
        onAddFive={() => addFiveReps(exerciseId)}
      />
    </CounterControls>
  );
}
