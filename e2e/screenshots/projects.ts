import type { PlaywrightTestOptions } from '@playwright/test';
import type { Language } from '../../src/domain/language';
import type { DeviceOptions } from './support/test';

interface ScreenshotProject {
  name: string;
  use: Partial<PlaywrightTestOptions & DeviceOptions>;
}

const DEVICES = {
  small: {
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20 },
  },
  large: {
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, bottom: 34 },
  },
  landscape: {
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { left: 47, right: 47, bottom: 21 },
  },
  'tablet-portrait': {
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 24, bottom: 20 },
  },
  'tablet-landscape': {
    viewport: { width: 1180, height: 820 },
    safeAreaInsets: { top: 24, bottom: 20 },
  },
};

const LOCALES: Record<Language, string> = {
  en: 'en-US',
  ko: 'ko-KR',
  ja: 'ja-JP',
  fr: 'fr-FR',
  es: 'es-ES',
};

const ACCESSIBILITY_SETTINGS = {
  'large-text': { fontScale: 2 },
  'reduced-motion': { contextOptions: { reducedMotion: 'reduce' } },
} as const;

function createProject(
  deviceName: keyof typeof DEVICES,
  colorScheme: 'dark' | 'light',
  language: Language,
  settingName?: keyof typeof ACCESSIBILITY_SETTINGS,
): ScreenshotProject {
  return {
    name: [deviceName, colorScheme, language, settingName]
      .filter(Boolean)
      .join('-'),
    use: {
      ...DEVICES[deviceName],
      ...(settingName && ACCESSIBILITY_SETTINGS[settingName]),
      colorScheme,
      language,
      locale: LOCALES[language],
    },
  };
}

export const PROJECTS = [
  createProject('large', 'dark', 'en'),
  createProject('large', 'light', 'en'),
  createProject('large', 'dark', 'ko'),
  createProject('large', 'light', 'ja'),
  createProject('small', 'dark', 'es'),
  createProject('small', 'light', 'fr'),
  createProject('small', 'light', 'ko', 'reduced-motion'),
  createProject('small', 'dark', 'fr', 'large-text'),
  createProject('landscape', 'dark', 'es'),
  createProject('tablet-landscape', 'dark', 'en'),
  createProject('tablet-portrait', 'light', 'fr'),
];
