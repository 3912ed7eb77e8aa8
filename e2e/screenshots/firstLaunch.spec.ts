import { test } from './support/test';

test('first launch', async ({ app, screenshots }) => {
  await app.launchApp();
  await screenshots.capturePages('home-empty');
  await app.openTab('stats');
  await screenshots.capturePages('stats-empty');
  await app.openTab('myGym');
  await screenshots.captureScreen('gym-new');
  await app.tapButton('gym.checkIn');
  await screenshots.captureScreen('gym-new-checked-in');
  await app.openTab('settings');
  await app.tapButton('settings.backup');
  await screenshots.captureScreen('backup-empty');
});
