import { test as baseTest, expect } from '@playwright/test';

/** Libraries log these in a browser only. */
const ALLOWED_CONSOLE_ERRORS = [
  'transform-origin',
  'BackHandler is not supported on web',
  'Accessing element.ref',
];

/** Playwright's `test`, failing on an uncaught error or an unexpected console error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      const text = message.text();
      if (
        message.type() === 'error' &&
        !ALLOWED_CONSOLE_ERRORS.some(allowedText => text.includes(allowedText))
      ) {
        errors.push(text);
      }
    });
    await runTest(page);
    expect(errors, 'errors in the page').toEqual([]);
  },
});

export { expect };
