import { readFile } from 'node:fs/promises';
import {
  advanceClock,
  openApp,
  readStoredValue,
  relaunchApp,
} from './support/app';
import { expect, test } from './support/test';

test('a relaunch does not load the scenario again', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await page.evaluate(() =>
    window.tallybell!.storageInstances.primary.setMany({ marker: '1' }),
  );

  await relaunchApp(page);

  expect(await readStoredValue(page, 'marker')).toBe(1);
});

test('a relaunch keeps the simulated clock', async ({ page }) => {
  await openApp(page, { isClockFrozen: true, timeZone: 'Asia/Seoul' });
  await advanceClock(page, 61_000);

  await relaunchApp(page);

  expect(
    await page.evaluate(() => window.tallybell!.clock.getState()),
  ).toMatchObject({
    frozenNow: Date.parse('2027-03-01T12:01:01Z'),
    timeZone: 'Asia/Seoul',
  });
});

test('an exported file can be picked again', async ({ page }) => {
  await openApp(page);
  const downloadPromise = page.waitForEvent('download');
  await page.evaluate(() =>
    window.tallybell!.fileTransfer.exportFile({
      fileName: 'totals.csv',
      mimeType: 'text/csv',
      writeContent: appendText => appendText('버피\n'),
    }),
  );
  const filePath = await (await downloadPromise).path();
  page.once('filechooser', fileChooser => fileChooser.setFiles(filePath));

  const pickedText = await page.evaluate(async () => {
    const pieces: string[] = [];
    const pickedFile = await window.tallybell!.fileTransfer.pickFile();
    await pickedFile!.readContent(async piece => void pieces.push(piece));
    return pieces.join('');
  });

  expect(await readFile(filePath, 'utf8')).toBe('버피\n');
  expect(pickedText).toBe('버피\n');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test("the app's window has the selected device's size", async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: 'Tablet' }).click();
    await page.getByRole('button', { name: 'Landscape' }).click();

    await expect(page.frameLocator('iframe').locator('body')).toHaveCSS(
      'width',
      '1180px',
    );
  });
});
