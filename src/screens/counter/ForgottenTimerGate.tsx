import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { ModalsHiddenContext } from '../../components/common/AppModal';
import { ForgottenTimerSheet } from '../../components/counter/ForgottenTimerSheet';
import { getDailyTarget } from '../../domain/goal';
import { useActiveGoal } from '../../hooks/useActiveGoal';
import { useExerciseResolver } from '../../hooks/useExerciseResolver';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useTimeout } from '../../hooks/useTimeout';

/** iOS refuses to present a modal while another is being dismissed, and nothing retries it. */
const MODAL_DISMISS_DELAY_MS = 500;

interface ForgottenTimerGateProps {
  children: ReactNode;
}

/** Asks about a forgotten timer on any screen, and hides other sheets meanwhile. */
export function ForgottenTimerGate({
  children,
}: ForgottenTimerGateProps): ReactElement {
  const { timerStore } = useStores();
  const resolveExercise = useExerciseResolver();
  const forgottenTimer = useStoreValue(
    timerStore,
    state => state.forgottenTimer,
  );
  const goal = useActiveGoal(forgottenTimer?.exerciseId);
  const areModalsHidden = useContext(ModalsHiddenContext);
  const hasPrompt = forgottenTimer !== null;
  const [hasPromptAfterDelay, setHasPromptAfterDelay] = useState(false);

  useTimeout(
    () => setHasPromptAfterDelay(hasPrompt),
    MODAL_DISMISS_DELAY_MS,
    hasPrompt,
  );

  return (
    <>
      <ModalsHiddenContext
        value={areModalsHidden || hasPrompt || hasPromptAfterDelay}
      >
        {children}
      </ModalsHiddenContext>
      {hasPrompt && hasPromptAfterDelay && (
        <ForgottenTimerSheet
          exerciseName={resolveExercise(forgottenTimer.exerciseId).name}
          uncreditedMinutes={forgottenTimer.uncreditedMinutes}
          suggestedMinutes={Math.min(
            forgottenTimer.uncreditedMinutes,
            goal ? getDailyTarget(goal) : Infinity,
          )}
          onKeep={minuteCount =>
            void timerStore.getState().resolveForgottenTimer(minuteCount)
          }
        />
      )}
    </>
  );
}
