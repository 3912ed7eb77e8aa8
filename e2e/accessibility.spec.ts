import type { Locator, Page } from '@playwright/test';
import { openApp } from './support/app';
import { getCounterCard, getHomeCard } from './support/counter';
import { getButton, getCatalogRow, openCatalog } from './support/flows';
import { expect, test } from './support/test';

/** In an ARIA snapshot, a named element's role is followed by its quoted name. */
const UNNAMED_CONTROL =
  /^\s*- (button|checkbox|link|radio|searchbox|slider|switch|tab|textbox)\b(?! ")/;

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).tap();
}

async function selectMenuItem(page: Page, name: string): Promise<void> {
  await getButton(page, 'Options for Push-ups').tap();
  await getButton(page, name).tap();
}

/** Each function starts on Home, and resolves when its screen has rendered. */
const SCREEN_OPENERS = {
  Home: page => page.getByLabel('Streak: 12 days').waitFor(),
  'the Home menu': async page => {
    await getButton(page, 'Options for Push-ups').tap();
    await getButton(page, 'Edit goal').waitFor();
  },
  Counter: async page => {
    await getHomeCard(page, 'Push-ups').tap();
    await getCounterCard(page).waitFor();
  },
  Catalog: async page => {
    await openCatalog(page);
    await getCatalogRow(page, 'Push-ups').waitFor();
  },
  'How-to': async page => {
    await selectMenuItem(page, 'How to do it');
    await page.getByRole('heading', { name: 'Steps' }).waitFor();
  },
  'Goal edit': async page => {
    await selectMenuItem(page, 'Edit goal');
    await getButton(page, 'Save').waitFor();
  },
  Stats: async page => {
    await openTab(page, 'Stats');
    await getButton(page, 'View day').waitFor();
  },
  'Exercise stats': async page => {
    await selectMenuItem(page, 'Exercise stats');
    await getButton(page, 'Previous month').waitFor();
  },
  'My Gym': async page => {
    await openTab(page, 'My Gym');
    await page.getByText('3-day streak').waitFor();
  },
  Settings: async page => {
    await openTab(page, 'Settings');
    await getButton(page, 'Delete all data').waitFor();
  },
} satisfies Record<string, (page: Page) => Promise<void>>;

/** Watches for longer than the quote board holds a quote. */
async function detectMovement(page: Page): Promise<boolean> {
  const initialMarkup = await page.innerHTML('body');
  await page.waitForTimeout(2_500);
  return (await page.innerHTML('body')) !== initialMarkup;
}

/** The text's line count, and its width as a fraction of its element's. */
function measureText(
  target: Locator,
): Promise<{ lineCount: number; widthRatio: number }> {
  return target.evaluate(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return {
      lineCount: range.getClientRects().length,
      widthRatio:
        range.getBoundingClientRect().width /
        element.getBoundingClientRect().width,
    };
  });
}

for (const [screenName, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`every control on ${screenName} has a name`, async ({ page }) => {
    await openApp(page, { scenario: 'sample' });
    await openScreen(page);
    const lines = (await page.locator('body').ariaSnapshot()).split('\n');

    expect(lines.filter(line => UNNAMED_CONTROL.test(line))).toEqual([]);
    // A control without a role would be missing from the snapshot.
    await expect(page.locator('div[tabindex="0"]:not([role])')).toHaveCount(0);
  });
}

for (const screenName of ['Home', 'My Gym', 'How-to'] as const) {
  test(`${screenName} stops moving under reduced motion`, async ({ page }) => {
    await openApp(page, { scenario: 'sample' });
    await SCREEN_OPENERS[screenName](page);
    await expect.poll(() => detectMovement(page)).toBe(true);
    await page.emulateMedia({ reducedMotion: 'reduce' });

    await expect.poll(() => detectMovement(page)).toBe(false);
  });
}

test.describe('at 200% text on 320×568 in French', () => {
  test.use({ locale: 'fr-FR', viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await openApp(page, { scenario: 'sample', fontScale: 2 });
    await getHomeCard(page, 'Pompes').tap();
  });

  test('a count of 6,000 fits inside the ring', async ({ page }) => {
    await getButton(page, 'Plus d’options').tap();
    await getButton(page, 'Corriger le total du jour').tap();
    await page.getByRole('textbox').fill('6000');
    await getButton(page, 'Enregistrer').tap();
    await getButton(page, 'Oui, enregistrer').tap();
    const count = page.getByTestId('rep-count');
    await expect(count).toHaveText(/^6\s000$/);
    const { lineCount, widthRatio } = await measureText(count);

    expect(lineCount).toBe(1);
    // The element is as wide as the ring, whose stroke takes 10%.
    expect(widthRatio).toBeLessThan(0.9);
    await expect(count).toBeInViewport({ ratio: 1 });
  });

  test('+5 is reachable', async ({ page }) => {
    const button = getButton(page, 'Ajouter 5 répétitions');
    await expect(button).toBeInViewport({ ratio: 1 });
    await button.tap();

    await expect(page.getByTestId('rep-count')).toHaveText('72');
  });

  test('Save is reachable without scrolling', async ({ page }) => {
    await getButton(page, 'Plus d’options').tap();
    await getButton(page, 'Modifier l’objectif').tap();

    await expect(getButton(page, 'Enregistrer')).toBeInViewport({ ratio: 1 });
  });
});
