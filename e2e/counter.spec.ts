import { advanceClock, readStoredValue, relaunchApp } from './support/app';
import {
  expectCount,
  getCounterCard,
  getHomeCard,
  openNewCounter,
} from './support/counter';
import { getButton } from './support/flows';
import { expect, test } from './support/test';
import {
  doubleTap,
  getCenter,
  holdTouch,
  swipeDown,
  tapAt,
} from './support/touch';

test('acceptance 2: ten double-taps finish set 1 of a 10×2 goal', async ({
  page,
}) => {
  await openNewCounter(page);
  await doubleTap(getCounterCard(page), 10);
  await expectCount(page, '10');
  await expect(getCounterCard(page)).toContainText('Set 2 of 2');
  await expect(getCounterCard(page).getByTestId('barbell-plate')).toHaveCount(
    1,
  );
});

test('acceptance 3: +5 twice completes the goal', async ({ page }) => {
  await openNewCounter(page);
  await doubleTap(getCounterCard(page), 10);
  await getButton(page, 'Add 5 reps').tap();
  await getButton(page, 'Add 5 reps').tap();
  await expectCount(page, '20');
  await expect(
    getCounterCard(page).getByText('Done', { exact: true }),
  ).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(
    page.getByRole('progressbar', { name: 'Daily goal' }),
  ).toHaveAttribute('aria-valuenow', '100');
});

test('acceptance 4: a swipe down at 0 leaves 0', async ({ page }) => {
  await openNewCounter(page);
  await swipeDown(getCounterCard(page));
  await expectCount(page, '0');
  expect(await readStoredValue(page, 'v1/daySummaries/2027-03-01')).toBeNull();
});

test('acceptance 8: 25 quick double-taps reach the Great combo', async ({
  page,
}) => {
  await openNewCounter(page);
  for (let repIndex = 0; repIndex < 25; repIndex += 1) {
    await advanceClock(page, 900);
    await doubleTap(getCounterCard(page));
  }
  await expect(getCounterCard(page).getByText('Great')).toBeVisible();
  await expect
    .poll(() => readStoredValue(page, 'v1/daySummaries/2027-03-01'))
    .toMatchObject([{ bestCombo: 25 }]);
});

test('a swipe down removes one rep', async ({ page }) => {
  await openNewCounter(page);
  await doubleTap(getCounterCard(page), 3);
  await swipeDown(getCounterCard(page), 60);
  await expectCount(page, '2');
});

test('two upward swipes change nothing', async ({ page }) => {
  await openNewCounter(page);
  await doubleTap(getCounterCard(page));
  await swipeDown(getCounterCard(page), -160);
  await swipeDown(getCounterCard(page), -160);
  await doubleTap(getCounterCard(page));
  await expectCount(page, '2');
});

for (const [touchCount, expectedText] of [
  [3, '1'],
  [4, '2'],
] as const) {
  test(`${touchCount} quick touches count ${expectedText}`, async ({
    page,
  }) => {
    await openNewCounter(page);
    await tapAt(
      page,
      ...Array(touchCount).fill(await getCenter(getCounterCard(page))),
    );
    await expectCount(page, expectedText);
  });
}

test('two touches far apart count one rep', async ({ page }) => {
  await openNewCounter(page);
  await tapAt(page, { x: 60, y: 160 }, { x: 330, y: 680 });
  await expectCount(page, '1');
});

test('a double-tap on +5 adds exactly 10', async ({ page }) => {
  await openNewCounter(page);
  await getButton(page, 'Add 5 reps').tap({ trial: true });
  await doubleTap(getButton(page, 'Add 5 reps'));
  await expectCount(page, '10');
});

test('a double-tap on a Home card adds nothing', async ({ page }) => {
  await openNewCounter(page);
  await getButton(page, 'Back').tap();
  await doubleTap(getHomeCard(page, 'Push-ups'));
  await expectCount(page, '0');
});

test('the count survives a relaunch', async ({ page }) => {
  await openNewCounter(page);
  await doubleTap(getCounterCard(page), 3);
  await expectCount(page, '3');
  await relaunchApp(page);
  await expect(getHomeCard(page, 'Push-ups')).toHaveAccessibleName(
    /3 of 20 reps/,
  );
});

test('single touch counts on touch-down', async ({ page }) => {
  await openNewCounter(page);
  await getButton(page, 'More options').tap();
  await page.getByRole('button', { name: 'Count with' }).tap();
  await page.getByRole('radio', { name: 'Single touch' }).tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await holdTouch(getCounterCard(page), () => expectCount(page, '1'));
});

test('rotating a tablet to one pane keeps the Counter open', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openNewCounter(page);
  await doubleTap(getCounterCard(page));
  await page.setViewportSize({ width: 500, height: 820 });
  await expect(getButton(page, 'Back')).toBeVisible();
  await doubleTap(getCounterCard(page));
  await expectCount(page, '2');
});
