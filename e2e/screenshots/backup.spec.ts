import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/test';

const BACKUP_FILE = readFileSync(
  path.join(__dirname, '../../src/storage/__tests__/fixtures/backup-v1.jsonl'),
);

async function pickBackupFile(app: AppDriver, buffer: Buffer): Promise<void> {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app
    .getControl('button', 'backup.restore.row')
    .or(app.getControl('button', 'backup.chooseFile'))
    .tap();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'backup.jsonl',
    mimeType: 'text/plain',
    buffer,
  });
}

test('Backup', async ({ app, page, screenshots }) => {
  await app.launchApp({ scenario: 'sample' });
  await app.openTab('settings');
  await app.tapButton('settings.backup');
  await screenshots.capturePages('backup');

  await pickBackupFile(app, BACKUP_FILE.subarray(0, 1_000));
  await app.waitForText('backup.failureTitles.validation');
  await screenshots.captureScreen('backup-invalid-file');
  await pickBackupFile(app, BACKUP_FILE);
  await app.waitForText('backup.review.confirm');
  await screenshots.capturePages('backup-review');

  await page.evaluate(() => (window.tallybell!.storage.writeDelayMs = 60_000));
  await app.tapButton('backup.review.confirm');
  await app.waitForText('backup.progress.restore');
  await screenshots.captureScreen('backup-restoring');
});
