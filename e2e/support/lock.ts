import type { Page } from '@playwright/test';
import { TEST_PASSCODE } from '../../dev/testPasscode';
import { getButton, openTab } from './flows';
import { expect } from './test';

export async function enterPasscode(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await getButton(page, digit).tap();
  }
}

/** Sets `TEST_PASSCODE`, starting on any tab and ending on Settings. */
export async function turnOnLock(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await lockSwitch.tap();
  await enterPasscode(page, TEST_PASSCODE.repeat(2));
  await expect(lockSwitch).toBeChecked();
}
