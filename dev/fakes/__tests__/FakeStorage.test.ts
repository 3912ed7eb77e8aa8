import { FakeStorage } from '../FakeStorage';

let storage;
let primary;
let secondary;

beforeEach(() => {
  jest.useFakeTimers();
  storage = new FakeStorage();
  ({ primary, secondary } = storage.openInstances());
});

afterEach(() => jest.useRealTimers());

it('rejects 501 keys in one call', async () => {
  const keys = Array.from({ length: 501 }, (_, index) => `key${index}`);

  await expect(primary.getMany(keys)).rejects.toThrow('received 501');
});

it('stores nothing from a call with a value over 2 MB', async () => {
  await expect(
    primary.setMany({ small: '1', large: 'x'.repeat(2_097_153) }),
  ).rejects.toThrow('large');

  expect(await primary.getAllKeys()).toEqual([]);
});

it('shares its capacity between both instances', async () => {
  storage.capacityBytes = 10;
  await primary.setMany({ a: '12345' });

  await expect(secondary.setMany({ b: '1234' })).rejects.toThrow(
    'disk is full',
  );
});

it('applies a write when its delay ends', async () => {
  storage.writeDelayMs = 500;
  primary.setMany({ count: '1' });

  await jest.advanceTimersByTimeAsync(499);
  expect(await primary.getMany(['count'])).toEqual({ count: null });
  await jest.advanceTimersByTimeAsync(1);
  expect(await primary.getMany(['count'])).toEqual({ count: '1' });
});

it('loses a delayed write in a relaunch', async () => {
  await primary.setMany({ count: '1' });
  storage.writeDelayMs = 500;
  primary.setMany({ count: '2' });

  const relaunchedInstances = storage.openInstances();
  await jest.runAllTimersAsync();

  expect(await relaunchedInstances.primary.getMany(['count'])).toEqual({
    count: '1',
  });
});

it('never settles a call from a killed process', async () => {
  const onSettled = jest.fn();
  storage.killProcess();

  primary.getAllKeys().finally(onSettled);
  primary.clear().finally(onSettled);
  await jest.runAllTimersAsync();

  expect(onSettled).not.toHaveBeenCalled();
});

it.each([
  [true, ['second']],
  [false, []],
])(
  'kills the process at the second write with isApplied %p',
  async (isApplied, expectedKeys) => {
    const killPromise = storage.killProcessAtWrite(2, { isApplied });

    await primary.setMany({ first: '1' });
    secondary.setMany({ second: '2' });
    secondary.setMany({ third: '3' });
    await killPromise;

    expect([...storage.data.secondary.keys()]).toEqual(expectedKeys);
  },
);
