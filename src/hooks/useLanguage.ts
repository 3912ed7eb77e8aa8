import { useTranslation } from 'react-i18next';
import { findBestLanguage, type Language } from '../domain/language';

/** The language in which the app is currently displayed. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return findBestLanguage([i18n.language]);
}
