import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { flushUpdates } from '../../test-utils/advanceTimers';
import { pressControl, renderApp } from '../../test-utils/renderApp';

const LINK_NAME = 'Ad: Sample banner';

const queryImage = () =>
  screen.queryByTestId('ad-image', { includeHiddenElements: true });
const queryLink = () => screen.queryByRole('link', { name: LINK_NAME });

it('hides the banner until its image has loaded', async () => {
  await renderApp();
  expect(queryLink()).toBeNull();
  fireEvent(queryImage(), 'load');
  expect(queryLink()).toBeVisible();
});

it('renders nothing after an image error', async () => {
  await renderApp();
  fireEvent(queryImage(), 'error');
  await flushUpdates();
  expect(queryImage()).toBeNull();
});

it('retries a failed load on resume', async () => {
  const services = createFakeServices();
  services.ads.shouldFail = true;
  await renderApp({ services });
  expect(queryImage()).toBeNull();
  services.ads.shouldFail = false;
  act(() => services.appLifecycle.setState('background'));
  act(() => services.appLifecycle.setState('active'));
  await flushUpdates();
  expect(queryImage()).not.toBeNull();
});

it('reports a link that cannot be opened', async () => {
  const { ads } = await renderApp();
  fireEvent(queryImage(), 'load');
  ads.shouldFail = true;
  await pressControl(LINK_NAME, 'link');
  expect(screen.getByText('Couldn’t open the link.')).toBeOnTheScreen();
});
