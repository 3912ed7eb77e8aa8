import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { AppError } from '../../components/shell/AppError';
import { useStores } from '../../hooks/useStores';
import type { LockStatus } from '../../stores/lockState';
import { LockScreen } from './LockScreen';
import { PasscodeFlow } from './PasscodeFlow';

interface LockOverlayProps {
  status: Extract<LockStatus, 'locked' | 'resetting' | 'readFailed'>;
}

export function LockOverlay({ status }: LockOverlayProps): ReactElement {
  const { cancelPasscodeReset, loadLock } = useStores().lockStore.getState();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // The latest listener runs first, so the navigator never receives the press.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        if (status === 'resetting') {
          cancelPasscodeReset();
        } else {
          BackHandler.exitApp();
        }
        return true;
      },
    );
    return () => subscription.remove();
  }, [cancelPasscodeReset, status]);

  return (
    <View style={StyleSheet.absoluteFill}>
      {status === 'locked' && <LockScreen />}
      {status === 'resetting' && (
        <PasscodeFlow purpose="reset" onCancel={cancelPasscodeReset} />
      )}
      {status === 'readFailed' && (
        <AppError error="lockReadFailed" onRetry={() => void loadLock()} />
      )}
    </View>
  );
}
