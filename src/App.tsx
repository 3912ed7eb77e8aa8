import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppBackground } from './components/shell/AppBackground';
import { AppError } from './components/shell/AppError';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { TranslationProvider } from './i18n/TranslationProvider';
import { AppShell } from './screens/shell/AppShell';
import type { Services } from './services/Services';
import { createLaunchStore, type LaunchStore } from './stores/launchStore';
import { ThemeProvider } from './theme/ThemeProvider';

// Android can unmount the app and mount it again in the same process. The stores
// last as long as their services, so that this drops no queued write.
const launchStoresByServices = new WeakMap<Services, LaunchStore>();

function getLaunchStore(services: Services): LaunchStore {
  const launchStore =
    launchStoresByServices.get(services) ?? createLaunchStore(services);
  launchStoresByServices.set(services, launchStore);
  return launchStore;
}

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const { i18n, stores, launchCount, launchError, launchApp } = useStore(
    getLaunchStore(services),
  );
  const hasContent = stores !== null || launchError !== null;

  useEffect(() => {
    if (launchCount === 0) {
      void launchApp();
    }
  }, [launchApp, launchCount]);

  useEffect(() => {
    if (hasContent) {
      services.appLifecycle.hideLaunchScreen();
    }
  }, [hasContent, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <TranslationProvider i18n={i18n}>
            {stores ? (
              <StoresContext key={launchCount} value={stores}>
                <AppShell />
              </StoresContext>
            ) : (
              <ThemeProvider preference="system">
                <AppBackground>
                  {launchError && (
                    <AppError
                      error={launchError}
                      onRetry={() => void launchApp()}
                    />
                  )}
                </AppBackground>
              </ThemeProvider>
            )}
          </TranslationProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
