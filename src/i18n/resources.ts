import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { ja } from './locales/ja';
import { ko } from './locales/ko';

export const resources = {
  en: { translation: en },
  ko: { translation: ko },
  ja: { translation: ja },
  fr: { translation: fr },
  es: { translation: es },
};
