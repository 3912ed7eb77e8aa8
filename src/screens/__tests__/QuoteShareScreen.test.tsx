import { screen } from '@testing-library/react-native';
import { saveGoal } from '../../test-utils/launchStores';
import { pressControl, renderApp } from '../../test-utils/renderApp';

async function openQuoteShare() {
  const services = await renderApp({
    seedData: app => saveGoal(app, 'push-ups'),
  });
  await pressControl('Share quote: The biggest gain is from zero to one.');
  return services;
}

describe('Quote share', () => {
  it('opens with the quote on the board', async () => {
    await openQuoteShare();
    expect(screen.getByTestId('quote-card-text')).toHaveTextContent(
      'The biggest gain is from zero to one.',
    );
  });

  it('moves to the next quote', async () => {
    await openQuoteShare();
    await pressControl('Next quote');
    expect(screen.getByTestId('quote-card-text')).toHaveTextContent(
      'Same floor, same time, stronger you.',
    );
  });

  it('shares a 1080×1350 image without a message', async () => {
    const { imageSharing } = await openQuoteShare();
    await pressControl('Share image');
    expect(imageSharing.sharedImageSizes).toEqual([
      { widthPx: 1080, heightPx: 1350 },
    ]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a failed share', async () => {
    const { imageSharing } = await openQuoteShare();
    imageSharing.shouldFail = true;
    await pressControl('Share image');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Couldn’t share the image. Try again.',
    );
    expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
  });
});
