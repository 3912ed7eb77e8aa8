import type { Page } from '@playwright/test';
import { openApp, relaunchApp } from './support/app';
import { getHomeCard } from './support/counter';
import { getButton, getCatalogRow, openCatalog } from './support/flows';
import { expect, test } from './support/test';

async function submitCustomName(page: Page, name: string): Promise<void> {
  await openCatalog(page);
  await getButton(page, 'Custom').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Continue').tap();
}

async function openPushUpsHowTo(page: Page): Promise<void> {
  await openApp(page);
  await openCatalog(page);
  await getCatalogRow(page, 'Push-ups').tap();
}

test('acceptance 6: a custom name is rejected in another letter case', async ({
  page,
}) => {
  await openApp(page);
  await submitCustomName(page, 'Wall sit');
  await getButton(page, 'Save').tap();
  await expect(getHomeCard(page, 'Wall sit')).toBeVisible();

  await submitCustomName(page, 'wall sit');
  await expect(page.getByText('You already have “Wall sit”.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'wall sit',
  );
});

test('finds a renamed custom exercise after a relaunch', async ({ page }) => {
  await openApp(page);
  await submitCustomName(page, 'Wall sit');
  await getButton(page, 'Rename exercise').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('투명 의자');
  await getButton(page, 'Rename').tap();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();
  await relaunchApp(page);

  await openCatalog(page);
  await page.getByRole('searchbox').fill('ㅌㅁㅇㅈ');
  await getCatalogRow(page, '투명 의자').tap();
  await expect(page.getByRole('heading', { name: 'Daily goal' })).toBeVisible();
});

test('holds the pose while the demonstration is paused', async ({ page }) => {
  await openPushUpsHowTo(page);
  const figure = page.getByRole('img', { name: 'Demonstration: Push-ups' });
  await expect(figure.getByTestId('figure-layer').first()).toBeAttached();
  async function detectMovement(): Promise<boolean> {
    const initialMarkup = await figure.innerHTML();
    await page.waitForTimeout(1_000);
    return (await figure.innerHTML()) !== initialMarkup;
  }

  await getButton(page, 'Pause demonstration').tap();
  await expect.poll(detectMovement).toBe(false);
  await getButton(page, 'Play demonstration').tap();
  await expect.poll(detectMovement).toBe(true);
});

test('has no pause control under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPushUpsHowTo(page);

  await expect(
    page.getByRole('img', { name: 'Demonstration: Push-ups' }),
  ).toBeVisible();
  await expect(getButton(page, 'Pause demonstration')).toBeHidden();
});

test('keeps the scroll position after How-to closes', async ({ page }) => {
  await openApp(page);
  await openCatalog(page);
  const row = page.getByTestId('catalog-list').getByRole('button').nth(15);
  await row.tap();
  await expect(getButton(page, 'Add to my list')).toBeVisible();
  await getButton(page, 'Back').tap();

  await expect(row).toBeInViewport();
});

test('keeps the search field focused when new results reset the scroll position', async ({
  page,
}) => {
  await openApp(page);
  await openCatalog(page);
  const searchField = page.getByRole('searchbox');
  await searchField.fill('s');
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  await page
    .getByTestId('catalog-list')
    .getByRole('button')
    .nth(15)
    .scrollIntoViewIfNeeded();
  await searchField.pressSequentially('quats', { delay: 200 });

  await expect(searchField).toHaveValue('squats');
  await expect(getCatalogRow(page, 'Squats')).toBeInViewport();
});
