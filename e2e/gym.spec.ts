import { openApp, readStoredValue, relaunchApp } from './support/app';
import { expectCount, getCounterCard, getHomeCard } from './support/counter';
import { openTab } from './support/flows';
import { expect, test } from './support/test';
import { doubleTap } from './support/touch';

const PUSH_UP_GOAL = {
  exerciseId: 'push-ups',
  effectiveDate: '2027-03-01',
  repsPerSet: 10,
  setsPerDay: 2,
  scheduledWeekdays: [0, 1, 2, 3, 4, 5, 6],
  active: true,
};

async function openFirstCounter(page) {
  await openApp(page);
  await page.evaluate(
    text =>
      window.tallybell.storageInstances.primary.setMany({
        'v1/goalRevisions': text,
      }),
    JSON.stringify([PUSH_UP_GOAL]),
  );
  await relaunchApp(page);
  await getHomeCard(page, 'Push-ups').tap();
}

test('acceptance 10: the check-in is disabled after it is used', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'My Gym');
  await page.getByRole('button', { name: 'Check in' }).tap();
  await expect(page.getByText('1 check-in', { exact: true })).toBeVisible();
  await relaunchApp(page);
  await openTab(page, 'My Gym');

  await expect(
    page.getByRole('button', { name: 'Checked in today' }),
  ).toBeDisabled();
  await expect(page.getByText('1 check-in', { exact: true })).toBeVisible();
  expect(await readStoredValue(page, 'v1/checkIns')).toHaveLength(1);
});

test('a selected sound plays on the Counter after a relaunch', async ({
  page,
}) => {
  await openApp(page, { scenario: 'sample' });
  await openTab(page, 'My Gym');
  await page.getByRole('radio', { name: 'Sounds' }).tap();
  await page.getByRole('radio', { name: 'Coin, Unlocked' }).tap();
  await expect(page.getByRole('radio', { name: 'Coin, In use' })).toBeChecked();
  await relaunchApp(page);
  await getHomeCard(page, 'Push-ups').tap();
  await page.waitForFunction(() =>
    window.tallybell.soundPlayer.getLoadedSounds().includes('rep_coin'),
  );
  await doubleTap(getCounterCard(page));

  await expect
    .poll(() => page.evaluate(() => window.tallybell.soundPlayer.playedSounds))
    .toEqual(['rep_coin']);
});

test('the unlock notice obstructs neither the card nor the header', async ({
  page,
}) => {
  await openFirstCounter(page);
  // Measured in the page, because the notice lasts only 3 s.
  const measurement = page.waitForFunction(() => {
    const notice = document.querySelector('[data-testid="unlock-notice"]');
    if (!notice || getComputedStyle(notice).visibility !== 'visible') {
      return null;
    }
    const card = document.querySelector('[data-testid="counter-card"]');
    const { x, y, width, height, bottom } = notice.getBoundingClientRect();
    return {
      coversCard: bottom > card.getBoundingClientRect().top,
      takesTouches: notice.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      ),
    };
  });
  await doubleTap(getCounterCard(page));

  expect(await (await measurement).jsonValue()).toEqual({
    coversCard: false,
    takesTouches: false,
  });
});

test('an unlock is celebrated after a kill on the Counter', async ({
  page,
}) => {
  await openFirstCounter(page);
  await doubleTap(getCounterCard(page));
  await expectCount(page, '1');
  await relaunchApp(page);

  const celebration = page.getByRole('alertdialog', {
    name: 'New touch effect, Sparks',
  });
  await celebration.getByRole('button', { name: 'Continue' }).tap();
  await expect(celebration).toBeHidden();
});
