import { QUOTE_IDS } from '../src/data/quotes';
import { LANGUAGES } from '../src/domain/language';
import { resources } from '../src/i18n/resources';
import { openApp, setLifecycleState } from './support/app';
import { openTab } from './support/flows';
import { expect, test } from './support/test';

const FIRST_QUOTE = 'The biggest gain is from zero to one.';
const SECOND_QUOTE = 'Same floor, same time, stronger you.';
/** Longer than the board holds a quote still. */
const OBSERVATION_MS = 3_000;

function getScrollOffset(page) {
  return page
    .getByTestId('marquee-quote')
    .first()
    .evaluate(quote => -new DOMMatrix(quote.parentElement.style.transform).e);
}

async function openScrollingBoard(page) {
  await openApp(page, { scenario: 'sample' });
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(0);
}

async function measureScrollDistance(page) {
  const startOffset = await getScrollOffset(page);
  await page.waitForTimeout(OBSERVATION_MS);
  return (await getScrollOffset(page)) - startOffset;
}

test('the board unmounts a quote that has scrolled out', async ({ page }) => {
  await openScrollingBoard(page);
  await expect(page.getByText(FIRST_QUOTE)).toHaveCount(0);
  await expect(page.getByTestId('marquee-quote')).toHaveCount(4);
});

test('a tap opens the next quote once it fills most of the board', async ({
  page,
}) => {
  await openApp(page, { scenario: 'sample' });
  // Pausing from inside the page keeps the position independent of machine load.
  await page.waitForFunction(() => {
    const quote = document.querySelector('[data-testid="marquee-quote"]');
    const isNearlyOut = quote?.getBoundingClientRect().right < 150;
    if (isNearlyOut) {
      window.tallybell.appLifecycle.setState('inactive');
    }
    return isNearlyOut;
  });
  await page.getByRole('button', { name: 'Share quote' }).tap();
  await expect(page.getByTestId('quote-card-text')).toHaveText(SECOND_QUOTE);
});

test('the board pauses only while Home is hidden', async ({ page }) => {
  await openScrollingBoard(page);
  await openTab(page, 'My Gym');
  await expect.poll(() => measureScrollDistance(page)).toBe(0);
  await openTab(page, 'Home');
  await expect.poll(() => measureScrollDistance(page)).toBeGreaterThan(0);
});

test('the board pauses in the background', async ({ page }) => {
  await openScrollingBoard(page);
  await setLifecycleState(page, 'background');
  await expect.poll(() => measureScrollDistance(page)).toBe(0);
});

test('the board is one still quote under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { scenario: 'sample' });
  await expect(page.getByRole('button', { name: 'Share quote' })).toHaveText(
    FIRST_QUOTE,
  );
});

for (const language of LANGUAGES) {
  test.describe(`the ${language} card`, () => {
    test.use({ locale: language });

    test('fits every quote at 200% text size', async ({ page }) => {
      const { boardLabel, nextQuote, lines } =
        resources[language].translation.quotes;
      await page.emulateMedia({ reducedMotion: 'reduce' });
      // The board starts with the first quote on this date.
      await openApp(page, {
        scenario: 'sample',
        now: '2027-03-03T12:00:00Z',
        fontScale: 2,
      });
      await page
        .getByRole('button', { name: boardLabel.replace('{{quote}}', '') })
        .tap();
      const text = page.getByTestId('quote-card-text');

      for (const quoteId of QUOTE_IDS) {
        await expect(text).toHaveText(lines[quoteId]);
        const layout = await text.evaluate(element => ({
          cardSize: [
            element.parentElement.offsetWidth,
            element.parentElement.offsetHeight,
          ],
          isTooWide: element.scrollWidth > element.clientWidth,
          hasGapBelow:
            element.nextElementSibling.getBoundingClientRect().top -
              element.getBoundingClientRect().bottom >
            12,
        }));
        expect(layout, quoteId).toEqual({
          cardSize: [1080, 1350],
          isTooWide: false,
          hasGapBelow: true,
        });
        await page.getByRole('button', { name: nextQuote }).tap();
      }
    });
  });
}
