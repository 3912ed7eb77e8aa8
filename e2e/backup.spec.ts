import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { openApp, readStoredValue, relaunchApp } from './support/app';
import { getButton, openTab } from './support/flows';
import { expect, test } from './support/test';

const FROZEN_BACKUP_PATH = 'src/storage/__tests__/fixtures/backup-v1.jsonl';

async function openBackupScreen(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Backup and export').tap();
}

async function downloadFile(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).tap();
  return readFile(await (await downloadPromise).path());
}

async function pickFileOnFreshInstall(page: Page, buffer: Buffer) {
  await openApp(page);
  await openBackupScreen(page);
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a backup' }).tap();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'backup.jsonl',
    mimeType: 'text/plain',
    buffer,
  });
}

async function restoreOnFreshInstall(page: Page, buffer: Buffer) {
  await pickFileOnFreshInstall(page, buffer);
  await getButton(page, 'Replace my data').tap();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await relaunchApp(page);
  await openBackupScreen(page);
}

test('moves a history to a fresh install through a saved backup', async ({
  page,
}) => {
  await restoreOnFreshInstall(page, await readFile(FROZEN_BACKUP_PATH));
  await restoreOnFreshInstall(page, await downloadFile(page, 'Save a backup'));
  const csvFile = await downloadFile(page, 'Export daily totals');
  expect([...csvFile.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csvFile.toString()).toContain('2027-02-28,버피,Cardio,23,reps');
});

test('refuses a truncated backup', async ({ page }) => {
  const backupFile = await readFile(FROZEN_BACKUP_PATH);
  await pickFileOnFreshInstall(page, backupFile.subarray(0, 1_000));
  await expect(
    page.getByText('The file is incomplete: it stops at line 2.'),
  ).toBeVisible();
});

test('cancels a restore in progress', async ({ page }) => {
  await pickFileOnFreshInstall(page, await readFile(FROZEN_BACKUP_PATH));
  await page.evaluate(() => (window.tallybell!.storage.writeDelayMs = 4_000));
  await getButton(page, 'Replace my data').tap();
  await expect(
    page.getByRole('progressbar', { name: 'Restoring your backup' }),
  ).toBeVisible();
  await getButton(page, 'Cancel').tap();
  await page.evaluate(() => (window.tallybell!.storage.writeDelayMs = 0));
  await expect(
    page.getByText('Canceled. Your data was not changed.'),
  ).toBeVisible();
  expect(
    await readStoredValue(page, 'v1/goalRevisions', 'secondary'),
  ).toBeNull();
});
