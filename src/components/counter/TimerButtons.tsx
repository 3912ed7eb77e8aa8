import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TimerSession } from '../../domain/timer';
import { useLayout } from '../../hooks/useLayout';
import { Button } from '../common/Button';

const PRIMARY_LABEL_KEYS = {
  idle: 'timer.start',
  paused: 'timer.resume',
  running: 'timer.pause',
} as const;

interface TimerButtonsProps {
  timerState: TimerSession['state'] | 'idle';
  onStart: () => void;
  onPause: () => void;
  onStop: () => void;
}

export function TimerButtons({
  timerState,
  onStart,
  onPause,
  onStop,
}: TimerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  const isRunning = timerState === 'running';
  const primaryIcon = isRunning ? Pause : Play;
  return (
    <>
      <Button
        variant="secondary"
        size="extraLarge"
        fontSize={isNarrow ? 14 : 17}
        icon={isLargeText ? undefined : Square}
        label={t('timer.stop')}
        isDisabled={timerState === 'idle'}
        onPress={onStop}
        style={styles.secondary}
      />
      <Button
        size="extraLarge"
        fontSize={isLargeText || isNarrow ? 17 : 20}
        icon={isLargeText ? undefined : primaryIcon}
        label={t(PRIMARY_LABEL_KEYS[timerState])}
        onPress={isRunning ? onPause : onStart}
        style={styles.primary}
      />
    </>
  );
}

const styles = StyleSheet.create({
  secondary: { flex: 2, paddingHorizontal: 0 },
  primary: { flex: 3, paddingHorizontal: 0 },
});
