import { openApp, relaunchApp } from './support/app';
import { addExercise, getButton, openNewGoal } from './support/flows';
import { expect, test } from './support/test';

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
