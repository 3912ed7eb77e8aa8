import { openApp, relaunchApp } from './support/app';
import { getHomeCard } from './support/counter';
import { getButton, openTab } from './support/flows';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await openTab(page, 'Settings');
  await getButton(page, 'Delete all data').tap();
});

test('acceptance 12: Delete all leaves no workouts in Stats', async ({
  page,
}) => {
  await getButton(page, 'Delete all').tap();
  await expect(getButton(page, 'Add your first exercise')).toBeVisible();
  await openTab(page, 'Stats');
  await expect(page.getByText('No workouts yet')).toBeVisible();

  await relaunchApp(page);
  await openTab(page, 'Stats');
  await expect(page.getByText('No workouts yet')).toBeVisible();
});

test('a cancelled Delete all keeps the exercises', async ({ page }) => {
  await getButton(page, 'Cancel').tap();
  await relaunchApp(page);
  await expect(getHomeCard(page, 'Push-ups')).toBeVisible();
});
