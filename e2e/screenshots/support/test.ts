import path from 'node:path';
import type { Language } from '../../../src/domain/language';
import { test as baseTest } from '../../support/test';
import { AppDriver } from './AppDriver';
import { ScreenshotWriter } from './ScreenshotWriter';

export interface DeviceOptions {
  /** The language that the project's `locale` selects. */
  language: Language;
  fontScale: number;
  safeAreaInsets: Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;
}

interface Fixtures {
  app: AppDriver;
  screenshots: ScreenshotWriter;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../output/screenshots');

/** Hides the browser's focus ring, and wraps Korean between words as iOS does. */
function createStyleSheet(language: Language): string {
  const wordBreak = language === 'ko' ? 'keep-all' : 'normal';
  return `* { outline: none } body { word-break: ${wordBreak} }`;
}

/** Runs in the page. */
function addStyleSheet(cssText: string): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(cssText);
  document.adoptedStyleSheets.push(styleSheet);
}

export const test = baseTest.extend<DeviceOptions & Fixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  safeAreaInsets: [{}, { option: true }],
  app: async ({ page, language, fontScale, safeAreaInsets }, runTest) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    await page.addInitScript(addStyleSheet, createStyleSheet(language));
    await runTest(new AppDriver(page, language, fontScale));
  },
  screenshots: ({ page }, runTest, { project }) =>
    runTest(
      new ScreenshotWriter(page, path.join(OUTPUT_DIRECTORY, project.name)),
    ),
});
