import type { Page } from '@playwright/test';
import { TEST_PASSCODE } from '../dev/testPasscode';
import {
  advanceClock,
  openApp,
  relaunchApp,
  setLifecycleState,
} from './support/app';
import { getButton, openCatalog, openTab } from './support/flows';
import { enterPasscode, turnOnLock } from './support/lock';
import { expect, test } from './support/test';

async function suspendApp(page: Page, durationMs: number): Promise<void> {
  await setLifecycleState(page, 'background');
  await advanceClock(page, durationMs);
  await setLifecycleState(page, 'active');
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { isClockFrozen: true });
  await turnOnLock(page);
});

test('acceptance 11: five wrong passcodes make entry wait 30 s', async ({
  page,
}) => {
  await relaunchApp(page);
  await enterPasscode(page, '0000'.repeat(5));
  await expect(page.getByText('Try again in 30 s')).toBeVisible();

  await advanceClock(page, 29_000);
  await relaunchApp(page);
  await expect(page.getByText('Try again in 1 s')).toBeVisible();
  await expect(getButton(page, '1')).toBeDisabled();

  await advanceClock(page, 1_000);
  await enterPasscode(page, TEST_PASSCODE);
  await expect(getButton(page, 'Add your first exercise')).toBeVisible();
});

test('locks only after more than 60 s in the background', async ({ page }) => {
  await suspendApp(page, 60_000);
  await expect(getButton(page, 'Change passcode')).toBeVisible();

  await suspendApp(page, 61_000);
  await expect(page.locator('body')).toHaveText(
    'Enter your passcode 1 2 3 4 5 6 7 8 9 0 Forgot passcode?',
    { useInnerText: true },
  );
});

test('keeps the scroll position behind the lock', async ({ page }) => {
  await getButton(page, 'Delete all data').scrollIntoViewIfNeeded();
  await suspendApp(page, 61_000);
  await enterPasscode(page, TEST_PASSCODE);
  await expect(getButton(page, 'Delete all data')).toBeInViewport();
});

test('returns to an open sheet with its typed text', async ({ page }) => {
  await openTab(page, 'Home');
  await openCatalog(page);
  await page
    .getByRole('button', { name: /custom/i })
    .first()
    .tap();
  await page.getByRole('textbox').fill('Wall si');

  await suspendApp(page, 61_000);
  await expect(page.getByRole('textbox')).toBeHidden();
  await enterPasscode(page, TEST_PASSCODE);
  await expect(page.getByRole('textbox')).toHaveValue('Wall si');
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
]) {
  test(`shows every key at ${viewport.width}×${viewport.height} with 200% text`, async ({
    page,
  }) => {
    await getButton(page, 'Change passcode').tap();
    await page.setViewportSize(viewport);
    await page.evaluate(() => window.tallybell!.textSize.setFontScale(2));
    for (const name of [...'0123456789', 'Delete last digit']) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    }
  });
}
