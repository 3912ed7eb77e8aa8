import { relaunchApp } from '../support/app';
import { getCounterCard } from '../support/counter';
import { doubleTap } from '../support/touch';
import { interceptHistoryRead } from './support/interceptHistoryRead';
import { test } from './support/test';

test('storage errors', async ({ app, page, screenshots }) => {
  await interceptHistoryRead(page, 'rejected');
  await app.launchApp({ scenario: 'sample' });
  await app.waitForText('app.readError');
  await screenshots.captureScreen('error-history-read');

  await page.evaluate(
    () => (window.tallybell!.storage.shouldFailWrites = true),
  );
  await app.openCounter('push-ups');
  await doubleTap(getCounterCard(page));
  await app.waitForText('app.writeError');
  await screenshots.captureScreen('error-write');

  await page.evaluate(() => (window.tallybell!.storage.shouldFailReads = true));
  await relaunchApp(page);
  await app.waitForText('app.errors.readFailed.title');
  await screenshots.captureScreen('error-launch-read');
});

test('newer storage format', async ({ app, screenshots }) => {
  await app.launchWithEntries({ 'v2/settings': '{}' });
  await app.waitForText('app.errors.newerFormat.title');
  await screenshots.captureScreen('error-newer-format');
});
