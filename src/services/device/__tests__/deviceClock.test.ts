import { getTimeZone } from 'react-native-localize';
import { FakeAppLifecycle } from '../../../../dev/fakes/FakeAppLifecycle';
import { createDeviceClock } from '../deviceClock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

beforeEach(() => getTimeZone.mockReturnValue('Europe/Paris'));
afterEach(() => jest.useRealTimers());

it('returns the wall time', () => {
  jest.useFakeTimers({ now: 1_803_902_400_000 });

  expect(createDeviceClock(new FakeAppLifecycle()).getNow()).toBe(
    1_803_902_400_000,
  );
});

it('returns the native time zone', () => {
  expect(createDeviceClock(new FakeAppLifecycle()).getTimeZone()).toBe(
    'Europe/Paris',
  );
});

it('has the new time zone when another listener sees the resume', () => {
  const appLifecycle = new FakeAppLifecycle();
  const clock = createDeviceClock(appLifecycle);
  const observedTimeZones = [];
  appLifecycle.subscribe(() => observedTimeZones.push(clock.getTimeZone()));

  appLifecycle.setState('background');
  getTimeZone.mockReturnValue('Asia/Seoul');
  appLifecycle.setState('active');

  expect(observedTimeZones).toEqual(['Europe/Paris', 'Asia/Seoul']);
});
