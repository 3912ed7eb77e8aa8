import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createDeviceAppLifecycle } from '../deviceAppLifecycle';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('reports the native status %s as %s', (status, expectedState) => {
  AppState.currentState = status;

  expect(createDeviceAppLifecycle().getState()).toBe(expectedState);
});

it('forwards a change event', () => {
  const listener = jest.fn();
  createDeviceAppLifecycle().subscribe(listener);
  const [eventName, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange('background');

  expect(eventName).toBe('change');
  expect(listener.mock.calls).toEqual([['background']]);
});

it('removes the native subscription on unsubscribe', () => {
  const unsubscribe = createDeviceAppLifecycle().subscribe(jest.fn());

  unsubscribe();

  expect(
    AppState.addEventListener.mock.results[0].value.remove,
  ).toHaveBeenCalledTimes(1);
});

it('fades the launch screen out', () => {
  createDeviceAppLifecycle().hideLaunchScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
