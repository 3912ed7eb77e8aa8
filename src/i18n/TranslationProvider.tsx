import type { i18n as I18n } from 'i18next';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { findBestLanguage, type Language } from '../domain/language';

/** Every text reads the language, and `useTranslation` copies the i18n instance on each mount. */
export const LanguageContext = createContext<Language>('en');

interface TranslationProviderProps {
  i18n: I18n;
  children: ReactNode;
}

export function TranslationProvider({
  i18n,
  children,
}: TranslationProviderProps): ReactElement {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={findBestLanguage([language])}>
        {children}
      </LanguageContext>
    </I18nextProvider>
  );
}
