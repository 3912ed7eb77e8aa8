import type { Locator, Page } from '@playwright/test';
import { expect } from './test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getCatalogRow(page: Page, name: string): Locator {
  return page
    .getByTestId('catalog-list')
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).tap();
}

/** Starts on Home. Like every flow here, it requires the app to be in English. */
export async function openCatalog(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^Add (your first )?exercise$/ })
    .first()
    .tap();
}

/** Goes from Home to Goal edit for a built-in exercise that is not on the list. */
export async function openNewGoal(page: Page, name: string): Promise<void> {
  await openCatalog(page);
  await page.getByRole('searchbox').fill(name);
  await getCatalogRow(page, name).tap();
  await getButton(page, 'Add to my list').tap();
}

/** Adds a built-in exercise, starting and ending on Home. `repsPerSet` is in minutes for a timed one. */
export async function addExercise(
  page: Page,
  name: string,
  { repsPerSet, setsPerDay }: { repsPerSet: number; setsPerDay: number },
): Promise<void> {
  await openNewGoal(page, name);
  await page
    .getByRole('textbox', { name: /per set$/ })
    .fill(String(repsPerSet));
  await page
    .getByRole('textbox', { name: /per day$/ })
    .fill(String(setsPerDay));
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Add exercise').first()).toBeVisible();
}
