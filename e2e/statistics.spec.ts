import type { Page } from '@playwright/test';
import { openApp } from './support/app';
import { getButton, openTab } from './support/flows';
import { expect, test } from './support/test';
import { dragTouch, getCenter } from './support/touch';

async function openStats(page: Page, scenario = 'sample'): Promise<void> {
  await openApp(page, { scenario, now: '2027-01-09T19:00:00Z' });
  await openTab(page, 'Stats');
}

function openPushUps(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /^Push-ups, [\d,]+ reps, \d+ sets$/ })
    .tap();
}

test.describe('the bar chart', () => {
  const getChart = (page: Page) =>
    page.getByRole('group', { name: 'Reps per day' });
  const getBar = (page: Page, name: string) =>
    getChart(page).getByRole('img', { name });
  const getReadout = (page: Page) => getChart(page).getByRole('status');

  test.beforeEach(({ page }) => openStats(page));

  test('opens the day of a touched bar', async ({ page }) => {
    await getBar(page, 'Wednesday').tap();
    await expect(getReadout(page)).toContainText('Wednesday, Jan 6');
    await getButton(page, 'View day').tap();
    await expect(
      page.getByRole('heading', { name: 'Wednesday, Jan 6' }),
    ).toBeVisible();
  });

  test('follows a horizontal drag', async ({ page }) => {
    await dragTouch(
      page,
      await getCenter(getBar(page, 'Friday')),
      await getCenter(getBar(page, 'Monday')),
    );
    await expect(getReadout(page)).toContainText('Monday, Jan 4');
  });

  test('scrolls without selecting on a vertical drag', async ({ page }) => {
    const start = await getCenter(getBar(page, 'Monday'));
    await dragTouch(page, start, { x: start.x + 10, y: start.y - 160 });
    await expect(
      page.getByRole('radio', { name: '7 days' }),
    ).not.toBeInViewport();
    await expect(getReadout(page)).toContainText('Saturday, Jan 9');
  });
});

test('opens a day of an earlier month from the calendar', async ({ page }) => {
  await openStats(page);
  await openPushUps(page);
  await expect(getButton(page, 'Next month')).toBeDisabled();
  await getButton(page, 'Previous month').tap();
  await getButton(page, 'Thursday, Dec 24, Rest').tap();
  await expect(
    page.getByText('Rest days can be changed up to 14 days back.'),
  ).toBeVisible();
});

test('shows five years as monthly bars', async ({ page }) => {
  await openStats(page, 'five-years');
  await expect(page.getByText('Wed', { exact: true })).toBeVisible();
  await openPushUps(page);
  await expect(page.getByText('over 1,826 days')).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Reps per month' }).getByRole('img'),
  ).toHaveCount(61);
});
