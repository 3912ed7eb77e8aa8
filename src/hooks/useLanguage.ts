import { useContext } from 'react';
import type { Language } from '../domain/language';
import { LanguageContext } from '../i18n/TranslationProvider';

/** The language in which the app is currently displayed. */
export function useLanguage(): Language {
  return useContext(LanguageContext);
}
