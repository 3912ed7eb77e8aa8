import type { Locator, Page } from '@playwright/test';
import { openApp, type OpenAppOptions } from './app';
import { addExercise } from './flows';
import { expect } from './test';

export function getHomeCard(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

export function getCounterCard(page: Page): Locator {
  return page.getByTestId('counter-card');
}

export function expectCount(page: Page, expectedText: string): Promise<void> {
  return expect(page.getByTestId('rep-count')).toHaveText(expectedText);
}

/** Installs the app with a frozen clock, adds the exercise and opens its Counter. */
export async function openNewCounter(
  page: Page,
  { name = 'Push-ups', repsPerSet = 10, setsPerDay = 2 } = {},
  options: OpenAppOptions = {},
): Promise<void> {
  await openApp(page, { isClockFrozen: true, ...options });
  await addExercise(page, name, { repsPerSet, setsPerDay });
  await getHomeCard(page, name).tap();
  await expectCount(page, '0');
}
