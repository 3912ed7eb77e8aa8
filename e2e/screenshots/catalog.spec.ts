import { getCatalogRow } from '../support/flows';
import { test } from './support/test';

const LONGEST_NAME = 'Single-leg deficit Bulgarian split squat';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ scenario: 'sample' });
  await app.tapButton('home.addExercise');
});

test('built-in exercise', async ({ app, page, screenshots }) => {
  await screenshots.capturePages('catalog-list', 2);
  await page.getByRole('searchbox').fill('Zorbing');
  await app.waitForText('catalog.noResults.title');
  await screenshots.capturePages('catalog-no-results');

  const name = app.getExerciseName('bench-press');
  await page.getByRole('searchbox').fill(name);
  await app.waitForText('catalog.search.results');
  await screenshots.captureScreen('catalog-search');
  await getCatalogRow(page, name).tap();
  await app.waitForText('catalog.howTo.steps');
  await screenshots.capturePages('how-to', 3);
  await app.tapButton('catalog.howTo.add');
  await screenshots.captureScreen('goal-new');
});

test('custom exercise', async ({ app, page, screenshots }) => {
  const nameField = app.getControl('textbox', 'catalog.custom.name');
  await app.tapButton('catalog.custom.action');
  await screenshots.capturePages('catalog-custom');
  for (const [errorName, exerciseName] of [
    ['empty', ''],
    ['too-long', `${LONGEST_NAME} jumps`],
    ['duplicate', app.getExerciseName('push-ups')],
  ] as const) {
    await nameField.fill(exerciseName);
    await app.tapButton('common.continue');
    await screenshots.captureScreen(`catalog-custom-${errorName}`);
  }

  await nameField.fill(LONGEST_NAME);
  await app.tapButton('common.continue');
  await app.getControl('textbox', 'goal.amountPerSet.reps').fill('300');
  await app.getControl('textbox', 'goal.setsPerDay').fill('20');
  await page.keyboard.press('Enter');
  await screenshots.capturePages('goal-custom-maximum');
  await app.tapButton('goal.rename.title');
  await screenshots.captureScreen('goal-custom-rename');
  await app.closeModal();
  await app.tapButton('goal.delete.action');
  await screenshots.captureScreen('goal-custom-delete');
});
