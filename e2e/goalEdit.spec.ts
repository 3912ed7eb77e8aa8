import { openApp, relaunchApp } from './support/app';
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
  await expect(page.getByRole('button', { name: /^Squats/ })).toContainText(
    '48',
  );
});

test('acceptance 7: the steppers stop at 300 reps and 1 set', async ({
  page,
}) => {
  await openApp(page);
  await openNewGoal(page, 'Push-ups');
  const repsInput = page.getByRole('textbox', { name: 'Reps per set' });
  const setsInput = page.getByRole('textbox', { name: 'Sets per day' });

  await repsInput.fill('299');
  await getButton(page, 'Increase Reps per set').tap();
  await expect(getButton(page, 'Increase Reps per set')).toBeDisabled();
  await setsInput.fill('2');
  await getButton(page, 'Decrease Sets per day').tap();
  await expect(getButton(page, 'Decrease Sets per day')).toBeDisabled();

  await setsInput.fill('0');
  await repsInput.fill('301');
  await expect(repsInput).toHaveValue('300');
  await expect(setsInput).toHaveValue('1');
  await expect(page.getByTestId('daily-target')).toHaveText('300');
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
