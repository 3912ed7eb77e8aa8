import { useContext, type ReactElement, type ReactNode } from 'react';
import { ModalsHiddenContext } from '../../components/common/AppModal';
import { ForgottenTimerSheet } from '../../components/counter/ForgottenTimerSheet';
import { useExerciseResolver } from '../../hooks/useExerciseResolver';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

interface ForgottenTimerGateProps {
  children: ReactNode;
}

/** Asks about a forgotten timer on any screen. Other sheets wait, because iOS presents one modal at a time. */
export function ForgottenTimerGate({
  children,
}: ForgottenTimerGateProps): ReactElement {
  const { timerStore } = useStores();
  const getExercise = useExerciseResolver();
  const forgottenTimer = useStoreValue(
    timerStore,
    state => state.forgottenTimer,
  );
  const areModalsHidden = useContext(ModalsHiddenContext);
  return (
    <>
      <ModalsHiddenContext value={areModalsHidden || forgottenTimer !== null}>
        {children}
      </ModalsHiddenContext>
      {forgottenTimer && (
        <ForgottenTimerSheet
          exerciseName={getExercise(forgottenTimer.exerciseId).name}
          uncreditedMinutes={forgottenTimer.uncreditedMinutes}
          onKeep={minuteCount =>
            void timerStore.getState().resolveForgottenTimer(minuteCount)
          }
        />
      )}
    </>
  );
}
