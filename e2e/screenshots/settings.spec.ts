import { test } from './support/test';

test('Settings', async ({ app, page, screenshots }) => {
  await app.launchApp({ scenario: 'sample' });
  await app.openTab('settings');
  await app.getControl('switch', 'reminder.name').tap();
  await screenshots.capturePages('settings');

  for (const [name, key] of [
    ['settings-count-gesture', 'counter.countWith'],
    ['settings-rest-timer', 'counter.restTimer'],
    ['settings-theme', 'settings.theme'],
    ['settings-language', 'settings.language'],
    ['settings-delete-all', 'lock.deleteAll.label'],
  ] as const) {
    await app.tapButton(key);
    await screenshots.captureScreen(name);
    await app.closeModal();
  }

  await app.tapButton('settings.privacy.row');
  await screenshots.capturePages('privacy', 2);
  await app.navigateBack();
  await app.tapButton('settings.licenses.row');
  await screenshots.captureScreen('licenses');
  await page.getByRole('button', { name: 'MIT' }).first().tap();
  await screenshots.captureScreen('licenses-text');
});
