import { openApp, relaunchApp } from './support/app';
import { getHomeCard } from './support/counter';
import {
  addExercise,
  getButton,
  getCatalogRow,
  openNewGoal,
} from './support/flows';
import { expect, test } from './support/test';
import { holdTouch } from './support/touch';

test('keeps an added exercise on Home after a relaunch', async ({ page }) => {
  await openApp(page);
  await addExercise(page, 'Squats', { repsPerSet: 12, setsPerDay: 4 });
  await relaunchApp(page);
  await expect(getHomeCard(page, 'Squats')).toContainText('48');
});

test.describe('acceptance 7', () => {
  const getRepsInput = page =>
    page.getByRole('textbox', { name: 'Reps per set' });
  const getSetsInput = page =>
    page.getByRole('textbox', { name: 'Sets per day' });

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openNewGoal(page, 'Push-ups');
  });

  test('the reps stepper stops at 300', async ({ page }) => {
    await getRepsInput(page).fill('299');
    await getButton(page, 'Increase Reps per set').tap();

    await expect(getButton(page, 'Increase Reps per set')).toBeDisabled();
  });

  test('the sets stepper stops at 1', async ({ page }) => {
    await getSetsInput(page).fill('2');
    await getButton(page, 'Decrease Sets per day').tap();

    await expect(getButton(page, 'Decrease Sets per day')).toBeDisabled();
  });

  test('a typed 301×0 is clamped to 300×1', async ({ page }) => {
    await getSetsInput(page).fill('0');
    await getRepsInput(page).fill('301');

    await expect(getRepsInput(page)).toHaveValue('300');
    await expect(getSetsInput(page)).toHaveValue('1');
    await expect(page.getByTestId('daily-target')).toHaveText('300');
  });
});

test('a held stepper button repeats up to 20 sets', async ({ page }) => {
  await openApp(page);
  await openNewGoal(page, 'Push-ups');
  const increaseButton = getButton(page, 'Increase Sets per day');
  await holdTouch(increaseButton, () => expect(increaseButton).toBeDisabled());

  await expect(page.getByTestId('daily-target')).toHaveText('200');
});

test('an exercise without today as a training day is not due', async ({
  page,
}) => {
  await openApp(page);
  await openNewGoal(page, 'Push-ups');
  await page.getByRole('checkbox', { name: 'Monday' }).tap();
  await getButton(page, 'Save').tap();

  await expect(
    page.getByRole('heading', { name: 'Not scheduled today' }),
  ).toBeVisible();
});

test.describe('in French on a 320 dp screen', () => {
  test.use({ locale: 'fr-FR', viewport: { width: 320, height: 568 } });

  test('Save is fully visible at 200% text', async ({ page }) => {
    await openApp(page, { fontScale: 2 });
    await page.getByRole('button', { name: /^Ajouter/ }).tap();
    await getCatalogRow(page, 'Pompes').tap();
    await getButton(page, 'Ajouter à ma liste').tap();

    await expect(getButton(page, 'Enregistrer')).toBeInViewport({ ratio: 1 });
  });
});
