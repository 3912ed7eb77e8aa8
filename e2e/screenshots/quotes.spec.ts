import { test } from './support/test';

test('Quote share', async ({ app, page, screenshots }) => {
  await app.launchApp({ scenario: 'sample' });
  await app.tapButton('quotes.boardLabel', { quote: '' });
  await screenshots.capturePages('quote-share');
  await app.selectOption('quotes.colors.violet');
  await app.tapButton('quotes.nextQuote');
  await page.evaluate(() => (window.tallybell!.imageSharing.shouldFail = true));
  await app.tapButton('quotes.shareImage');
  await app.waitForText('quotes.shareFailed');
  await screenshots.captureScreen('quote-share-failed');
});
