import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import type { Language } from '../domain/language';
import type { ThemePreference } from '../domain/settings';
import { ServicesContext } from '../hooks/useServices';
import { createI18n } from '../i18n/createI18n';
import { TranslationProvider } from '../i18n/TranslationProvider';
import { ThemeProvider } from '../theme/ThemeProvider';

interface RenderComponentOptions {
  services?: FakeServices;
  language?: Language;
  theme?: ThemePreference;
}

/** Renders `element` with every provider except the stores and navigation. */
export function renderComponent(
  element: ReactElement,
  {
    services = createFakeServices(),
    language = 'en',
    theme = 'dark',
  }: RenderComponentOptions = {},
): RenderResult & { services: FakeServices } {
  const i18n = createI18n(language);

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <TranslationProvider i18n={i18n}>
              <ThemeProvider preference={theme}>{children}</ThemeProvider>
            </TranslationProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return Object.assign(render(element, { wrapper: Providers }), { services });
}
