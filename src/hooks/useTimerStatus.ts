import { getElapsedMs, type TimerSession } from '../domain/timer';
import { useStores } from './useStores';
import { useStoreValue } from './useStoreValue';

interface TimerStatus {
  timerState: TimerSession['state'] | 'idle';
  elapsedSeconds: number;
}

export function useTimerStatus(exerciseId: string): TimerStatus {
  const { clockStore, timerStore } = useStores();
  const session = useStoreValue(timerStore, state =>
    state.sessions.find(candidate => candidate.exerciseId === exerciseId),
  );
  const elapsedSeconds = useStoreValue(clockStore, ({ now }) =>
    session ? Math.floor(getElapsedMs(session, now) / 1000) : 0,
  );
  return { timerState: session?.state ?? 'idle', elapsedSeconds };
}
