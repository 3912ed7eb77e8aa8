import { openApp, relaunchApp } from './support/app';
import { getButton, openTab } from './support/flows';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
});

test('a chosen language stays after a relaunch', async ({ page }) => {
  await page.getByRole('button', { name: /^Language/ }).tap();
  await page.getByRole('radio', { name: '한국어' }).tap();
  await expect(page.getByRole('switch', { name: '저녁 알림' })).toBeVisible();
  await relaunchApp(page);
  await expect(page.getByRole('tab', { name: '설정' })).toBeVisible();
});

test('the light theme overrides a dark system', async ({ page }) => {
  await page.getByRole('button', { name: /^Theme/ }).tap();
  await page.getByRole('radio', { name: 'Light' }).tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(21, 23, 24)',
  );
});

test('the privacy statement opens', async ({ page }) => {
  await getButton(page, 'What stays on this device').tap();
  await expect(page.getByText(/never uploads your history/)).toBeVisible();
});

test('a package shows its license text', async ({ page }) => {
  await getButton(page, 'Open-source licenses').tap();
  await page.getByRole('button', { name: /^@noble\/hashes/ }).tap();
  await expect(page.getByText(/^Permission is hereby granted/)).toBeVisible();
});
