import { openApp, relaunchApp, setClock } from './support/app';
import { expectCount, getHomeCard } from './support/counter';
import { addExercise, getButton } from './support/flows';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page, { now: '2027-03-17T12:00:00Z' });
  await addExercise(page, 'Push-ups', { repsPerSet: 10, setsPerDay: 2 });
});

test("corrects today's total from the Counter", async ({ page }) => {
  await getHomeCard(page, 'Push-ups').tap();
  await getButton(page, 'More options').tap();
  await page.getByText('Correct today’s total').tap();
  await page.getByRole('textbox', { name: 'Total reps' }).fill('22');
  await getButton(page, 'Increase Total reps').tap();
  await getButton(page, 'Save').tap();
  await expectCount(page, '23');
});

test('turns a missed date into a goal day after a confirmation', async ({
  page,
}) => {
  await setClock(page, '2027-03-18T12:00:00Z');
  await getButton(page, 'Options for Push-ups').tap();
  await page.getByText('Exercise stats').tap();
  await getButton(page, 'Wednesday, Mar 17, Missed').tap();
  await getButton(page, 'Correct Push-ups').tap();
  await page.getByRole('textbox', { name: 'Total reps' }).fill('61');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Yes, save it').tap();
  await expect(page.getByText('Goal day', { exact: true })).toBeVisible();

  await relaunchApp(page);
  await expect(page.getByLabel('Streak: 1 day')).toBeVisible();
});

test('undoes a rest day from its toast', async ({ page }) => {
  await getButton(page, 'Mark rest days').tap();
  await getButton(page, 'Rest today').tap();
  await getButton(page, 'Undo').tap();
  await expect(page.getByText('0 of 1 done')).toBeVisible();
});

test('unmarks one date of a future range that spans two months', async ({
  page,
}) => {
  await getButton(page, 'Mark rest days').tap();
  await getButton(page, 'Tuesday, Mar 30').tap();
  await getButton(page, 'Next month').tap();
  await getButton(page, 'Friday, Apr 2').tap();
  await getButton(page, 'Mark 4 days').tap();

  await getButton(page, 'Mark rest days').tap();
  await getButton(page, 'Wednesday, Mar 31, Rest day').tap();
  await getButton(page, 'Unmark 1 day').tap();

  await relaunchApp(page);
  await getButton(page, 'Mark rest days').tap();
  await expect(getButton(page, 'Tuesday, Mar 30, Rest day')).toBeVisible();
  await expect(getButton(page, 'Wednesday, Mar 31')).toBeVisible();
});

test('offers rest days from 14 days ago', async ({ page }) => {
  await getButton(page, 'Mark rest days').tap();
  await expect(getButton(page, 'Wednesday, Mar 3')).toBeEnabled();
  await expect(getButton(page, 'Tuesday, Mar 2')).toBeDisabled();
});
