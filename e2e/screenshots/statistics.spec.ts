import { relaunchApp, setClock } from '../support/app';
import { interceptHistoryRead } from './support/interceptHistoryRead';
import { test } from './support/test';

test('Stats ranges', async ({ app, page, screenshots }) => {
  await app.launchApp({ scenario: 'sample' });
  await app.openTab('stats');
  await screenshots.capturePages('stats-7-days');
  await app.selectOption('stats.ranges.today');
  await screenshots.captureScreen('stats-today');
  await app.selectOption('stats.ranges.last30Days');
  await screenshots.captureScreen('stats-30-days');

  await app.openTab('home');
  await app.openCardMenu('push-ups');
  await app.tapButton('home.menu.remove');
  await app.waitForText('common.undo');
  await screenshots.captureScreen('home-removed-toast');
  await setClock(page, '2027-02-06T19:00:00Z');
  await relaunchApp(page);
  await app.openTab('stats');
  await screenshots.captureScreen('stats-empty-range');
  await app.getControl('button', 'stats.removed').scrollIntoViewIfNeeded();
  await screenshots.captureScreen('stats-removed-exercise');

  await interceptHistoryRead(page, 'pending');
  await relaunchApp(page);
  await app.openTab('stats');
  await app.getControl('progressbar', 'common.loading').waitFor();
  await screenshots.captureScreen('stats-loading');
});

test('Exercise stats', async ({ app, page, screenshots }) => {
  await app.launchApp({ scenario: 'sample' });
  await app.openTab('stats');
  await app.openExercise('push-ups');
  await screenshots.capturePages('exercise-stats');

  await page
    .getByRole('button', { name: app.t('stats.dayStatus.done') })
    .getByText('20', { exact: true })
    .tap();
  await screenshots.capturePages('day-sheet');
  await app.tapButton('day.correctExercise', {
    name: app.getExerciseName('push-ups'),
  });
  await screenshots.captureScreen('day-correction');
  await page.getByRole('textbox').fill('99999');
  await app.tapButton('common.save');
  await screenshots.captureScreen('day-correction-error');
  await page.getByRole('textbox').fill('310');
  await app.tapButton('common.save');
  await screenshots.captureScreen('day-correction-confirmation');
  await app.tapButton('day.correction.confirm');
  await screenshots.captureScreen('day-sheet-corrected');
});
