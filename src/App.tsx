import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppBackground } from './components/shell/AppBackground';
import { AppError } from './components/shell/AppError';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { AppShell } from './screens/shell/AppShell';
import type { Services } from './services/Services';
import { createLaunchStore } from './stores/launchStore';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [launchStore] = useState(() => createLaunchStore(services));
  const { i18n, stores, launchCount, launchError, launchApp, closeApp } =
    useStore(launchStore);
  const hasContent = stores !== null || launchError !== null;

  useEffect(() => {
    void launchApp();
    return () => void closeApp();
  }, [closeApp, launchApp]);

  useEffect(() => {
    if (hasContent) {
      services.appLifecycle.hideLaunchScreen();
    }
  }, [hasContent, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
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
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
