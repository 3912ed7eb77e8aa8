import { advanceClock, relaunchApp } from './support/app';
import { expectCount, getHomeCard, openNewCounter } from './support/counter';
import { getButton } from './support/flows';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openNewCounter(page, { name: 'Running', repsPerSet: 5, setsPerDay: 1 });
  await getButton(page, 'Start').tap();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await advanceClock(page, 170_000);
});

test('acceptance 5: 2 min 50 s of running counts 2', async ({ page }) => {
  await expect(page.getByRole('timer')).toHaveText('02:50');
  await getButton(page, 'Stop').tap();
  await expect(getButton(page, 'Start')).toBeVisible();
  await expectCount(page, '2');
});

test('Home shows the running timer after a relaunch', async ({ page }) => {
  await relaunchApp(page);
  await expect(getHomeCard(page, 'Running')).toContainText(
    'Timer running · 02:50',
  );
});

test('the timer stays on screen when the window widens to two panes', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(getHomeCard(page, 'Running')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('02:50');
});
