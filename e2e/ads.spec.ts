import type { Page } from '@playwright/test';
import { openApp, setLifecycleState } from './support/app';
import { openTab } from './support/flows';
import { expect, test } from './support/test';

function getBanner(page: Page) {
  return page.getByRole('link', { name: 'Ad: Sample banner' });
}

test('a tap on the banner opens its link', async ({ page }) => {
  await openApp(page);
  await getBanner(page).tap();
  await expect
    .poll(() => page.evaluate(() => window.tallybell!.ads.openedBanners))
    .toMatchObject([{ linkUrl: 'https://ads.example/offer' }]);
});

test('the banner fits a 320 dp screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await expect(getBanner(page).getByTestId('ad-image')).toBeInViewport({
    ratio: 1,
  });
});

test('the banner appears on Home only', async ({ page }) => {
  await openApp(page);
  await expect(getBanner(page)).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getBanner(page)).toBeHidden();
});

test('an image that cannot be decoded removes the banner', async ({ page }) => {
  await openApp(page);
  await expect(getBanner(page)).toBeVisible();
  await setLifecycleState(page, 'background');
  await page.evaluate(() => {
    const { ads } = window.tallybell!;
    ads.banner = { ...ads.banner, imageUrl: 'data:image/png;base64,AAAA' };
  });
  await setLifecycleState(page, 'active');
  await expect(page.getByTestId('ad-image')).toHaveCount(0);
});
