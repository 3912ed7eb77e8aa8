import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastInsetProvider } from '../../components/common/ToastInsetProvider';
import { AppBackground } from '../../components/shell/AppBackground';
import { ErrorBoundary } from '../../components/shell/ErrorBoundary';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ForgottenTimerGate } from '../counter/ForgottenTimerGate';
import { LockGate } from '../lock/LockGate';
import { AppNavigation } from './AppNavigation';
import { CurrentToast } from './CurrentToast';
import { StorageStatus } from './StorageStatus';

export function AppShell(): ReactElement {
  const theme = useStoreValue(
    useStores().settingsStore,
    state => state.settings.theme,
  );
  return (
    <ThemeProvider preference={theme}>
      <AppBackground>
        <ErrorBoundary>
          <LockGate>
            <StorageStatus />
            {/* A nested provider reports no top inset while a banner is above it. */}
            <SafeAreaProvider>
              <ToastInsetProvider>
                <ForgottenTimerGate>
                  <AppNavigation />
                </ForgottenTimerGate>
                <CurrentToast />
              </ToastInsetProvider>
            </SafeAreaProvider>
          </LockGate>
        </ErrorBoundary>
      </AppBackground>
    </ThemeProvider>
  );
}
