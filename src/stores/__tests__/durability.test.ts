import {
  countReps,
  flushPromises,
  getDayReps,
  launchStores,
  relaunchStores,
  saveGoal,
} from '../../test-utils/launchStores';

let app;
let storage;

beforeEach(async () => {
  app = await launchStores();
  storage = app.services.storage;
  saveGoal(app, 'push-ups');
  await jest.advanceTimersByTimeAsync(10_000);
});

function readStoredTotals() {
  const events = [...storage.data.primary]
    .filter(([key]) => key.startsWith('v1/repEvents/'))
    .flatMap(([, text]) => JSON.parse(text));
  return {
    eventTotal: events.reduce((sum, event) => sum + event.delta, 0),
    summaryTotal: JSON.parse(
      storage.data.primary.get('v1/daySummaries/2027-03-01'),
    )[0].reps,
  };
}

it.each([
  [true, 101],
  [false, 100],
])(
  'keeps the summary equal to the events on a kill during a write with isApplied %s',
  async (isApplied, expectedTotal) => {
    countReps(app, 'push-ups', 100);
    await jest.advanceTimersByTimeAsync(10_000);
    void storage.killProcessAtWrite(1, { isApplied });
    countReps(app, 'push-ups', 1);
    expect(readStoredTotals()).toEqual({
      eventTotal: expectedTotal,
      summaryTotal: expectedTotal,
    });
  },
);

it('stores exactly 1,000 reps at 4 a second with writes delayed by 500 ms', async () => {
  storage.writeDelayMs = 500;
  for (let repIndex = 0; repIndex < 1_000; repIndex += 1) {
    countReps(app, 'push-ups', 1, 250);
    await jest.advanceTimersByTimeAsync(250);
  }
  await jest.advanceTimersByTimeAsync(1_000);
  expect(getDayReps(await relaunchStores(app), 'push-ups')).toBe(1_000);
});

describe('while writes are rejected', () => {
  beforeEach(async () => {
    storage.shouldFailWrites = true;
    countReps(app, 'push-ups', 150);
    await flushPromises();
  });

  it('reports that reps are not saved', () => {
    expect(app.storageStatusStore.getState().hasWriteError).toBe(true);
  });

  it('stores every rep once writes succeed again', async () => {
    storage.shouldFailWrites = false;
    await jest.advanceTimersByTimeAsync(2_000);
    expect(readStoredTotals()).toEqual({ eventTotal: 150, summaryTotal: 150 });
  });

  it('clears the error after a successful manual retry', async () => {
    storage.shouldFailWrites = false;
    app.storageStatusStore.getState().retryNow();
    await flushPromises();
    expect(app.storageStatusStore.getState().hasWriteError).toBe(false);
  });
});
