import { test } from './support/test';

test('five years of history', async ({ app, screenshots }) => {
  await app.launchApp({ scenario: 'five-years' });
  await app.openTab('stats');
  await app.selectOption('stats.ranges.last30Days');
  await screenshots.capturePages('stats-five-years', 2);
  await app.openExercise('push-ups');
  await screenshots.capturePages('exercise-stats-five-years', 4);
  await app.navigateBack();
  await app.openTab('home');
  await screenshots.captureScreen('home-five-years');
  await app.openTab('myGym');
  await screenshots.capturePages('gym-champion', 2);
  await app.openTab('settings');
  await app.tapButton('settings.backup');
  await screenshots.capturePages('backup-five-years', 2);
});
