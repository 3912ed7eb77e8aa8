import { AppState, type AppStateStatus } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { AppLifecycle, LifecycleState } from '../AppLifecycle';

// iOS can report `unknown` during a launch, before the change to `active`.
function convertStatus(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    getState: () => convertStatus(AppState.currentState),
    subscribe: listener => {
      const subscription = AppState.addEventListener('change', status =>
        listener(convertStatus(status)),
      );
      return () => subscription.remove();
    },
    hideLaunchScreen: () => void BootSplash.hide({ fade: true }),
  };
}
