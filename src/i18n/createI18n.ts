// Hermes has no Intl.PluralRules. Without this import, i18next uses English plurals.
import 'intl-pluralrules';
import { createInstance, type FormatterModule, type i18n } from 'i18next';
import type { Language } from '../domain/language';
import { getNumberFormat } from './intlFormats';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

/**
 * Formats every interpolated number in the string's language. It replaces the
 * built-in formatter, which constructs an Intl.NumberFormat for each distinct value.
 */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value: string | number, _format, language = 'en') =>
    typeof value === 'number'
      ? getNumberFormat(language, 'decimal').format(value)
      : value,
};

/** The instance is ready on return. Pass it to `TranslationProvider`. */
export function createI18n(language: Language): i18n {
  const instance = createInstance().use(numberFormatter);
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    interpolation: { alwaysFormat: true, escapeValue: false },
  });
  return instance;
}
