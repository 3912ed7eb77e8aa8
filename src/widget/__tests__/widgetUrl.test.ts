import { Linking } from 'react-native';
import { subscribeToWidgetUrl } from '../widgetUrl';

function createSubscription() {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValueOnce({ remove });
  const listener = jest.fn();
  const unsubscribe = subscribeToWidgetUrl(listener);
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;
  return { listener, remove, unsubscribe, emitUrlEvent };
}

it.each([
  ['tallybell://home', 1],
  ['tallybell://settings', 0],
  ['https://example.com/home', 0],
])('reports %s as %i widget taps', (url, expectedCallCount) => {
  const { listener, emitUrlEvent } = createSubscription();

  emitUrlEvent({ url });

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('removes the Linking subscription on unsubscribe', () => {
  const { remove, unsubscribe } = createSubscription();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
