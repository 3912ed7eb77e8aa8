import { TEST_PASSCODE } from '../../dev/testPasscode';
import { relaunchApp } from '../support/app';
import { enterPasscode } from '../support/lock';
import { test } from './support/test';

const WRONG_PASSCODE = '0000';

test('Lock', async ({ app, page, screenshots }) => {
  await app.launchApp();
  await app.openTab('settings');
  await app.getControl('switch', 'lock.appLock').tap();
  await screenshots.captureScreen('passcode-choose');
  await enterPasscode(page, TEST_PASSCODE);
  await screenshots.captureScreen('passcode-confirm');
  await enterPasscode(page, WRONG_PASSCODE);
  await screenshots.captureScreen('passcode-mismatch');
  await enterPasscode(page, TEST_PASSCODE.repeat(2));
  await app.getControl('switch', 'lock.biometrics.faceId.name').tap();
  await screenshots.captureScreen('settings-lock-on');

  await page.evaluate(() => (window.tallybell!.biometrics.shouldFail = true));
  await relaunchApp(page);
  await enterPasscode(page, WRONG_PASSCODE.slice(0, 2));
  await screenshots.captureScreen('lock');
  await enterPasscode(page, WRONG_PASSCODE.slice(2));
  await screenshots.captureScreen('lock-wrong-passcode');
  await enterPasscode(page, WRONG_PASSCODE.repeat(4));
  await app.waitForText('lock.waitCountdown', { seconds: 30 });
  await screenshots.captureScreen('lock-wait');
  await app.tapButton('lock.forgotten.title');
  await screenshots.captureScreen('lock-forgotten');

  await page.evaluate(
    () => (window.tallybell!.passcodeStorage.shouldFail = true),
  );
  await relaunchApp(page);
  await app.waitForText('app.errors.lockReadFailed.title');
  await screenshots.captureScreen('lock-read-error');
});
