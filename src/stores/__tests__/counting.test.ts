import {
  countReps,
  flushPromises,
  getDayReps,
  launchWithGoal,
  relaunchStores,
  setClock,
} from '../../test-utils/launchStores';

function readEvents(app, localDate = '2027-03-01') {
  return JSON.parse(
    app.services.storage.data.primary.get(
      `v1/repEvents/${localDate}/push-ups/0`,
    ) ?? '[]',
  );
}

it('stores a rep at 19:30 in Los Angeles on the local date and hour', async () => {
  const now = Date.parse('2027-03-02T03:30:00Z');
  const app = await launchWithGoal({ now, timeZone: 'America/Los_Angeles' });
  app.counterStore.getState().countRep('push-ups');
  expect(readEvents(app)).toEqual([
    { delta: 1, at: now, hour: 19, source: 'tap' },
  ]);
});

it('stores +5 as one event', async () => {
  const app = await launchWithGoal();
  app.counterStore.getState().addFiveReps('push-ups');
  expect(readEvents(app)).toMatchObject([{ delta: 5, source: 'addFive' }]);
});

it('stores no event for a removal at 0', async () => {
  const app = await launchWithGoal();
  app.counterStore.getState().removeRep('push-ups');
  expect(readEvents(app)).toEqual([]);
});

describe('at the daily limit', () => {
  async function addFiveAt(total) {
    const app = await launchWithGoal();
    await app.counterStore
      .getState()
      .correctTotal('push-ups', '2027-03-01', total);
    app.counterStore.getState().addFiveReps('push-ups');
    return app;
  }

  it('accepts a +5 that reaches 9,999', async () => {
    expect(getDayReps(await addFiveAt(9_994), 'push-ups')).toBe(9_999);
  });

  it('refuses the whole of a +5 that would pass 9,999', async () => {
    expect(getDayReps(await addFiveAt(9_995), 'push-ups')).toBe(9_995);
  });

  it('explains the refusal', async () => {
    const app = await addFiveAt(9_995);
    expect(app.toastStore.getState().toasts).toMatchObject([
      { message: 'The daily limit is 9,999 per exercise.' },
    ]);
  });
});

it.each([
  [399, 1],
  [400, 2],
])(
  'counts two single touches %i ms apart as %i',
  async (gapMs, expectedReps) => {
    const app = await launchWithGoal();
    app.counterStore.getState().countSingleTouch('push-ups');
    app.services.clock.advanceClock(gapMs);
    app.counterStore.getState().countSingleTouch('push-ups');
    expect(getDayReps(app, 'push-ups')).toBe(expectedReps);
  },
);

it('ignores a +5 within 400 ms of a single touch', async () => {
  const app = await launchWithGoal();
  app.counterStore.getState().countSingleTouch('push-ups');
  app.services.clock.advanceClock(100);
  app.counterStore.getState().addFiveReps('push-ups');
  expect(getDayReps(app, 'push-ups')).toBe(1);
});

describe('after 40 reps at 23:59', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithGoal({ now: Date.parse('2027-03-01T23:59:00Z') });
    countReps(app, 'push-ups', 40);
  });

  it('shows 0 at 00:01 without a touch', async () => {
    await setClock(app, '2027-03-02T00:01:00Z');
    expect(getDayReps(app, 'push-ups')).toBe(0);
  });

  it('moves to the new date on resume', () => {
    app.services.appLifecycle.setState('background');
    app.services.clock.advanceClock(120_000);
    app.services.appLifecycle.setState('active');
    expect(app.activityStore.getState().today.localDate).toBe('2027-03-02');
  });

  it('counts a rep before the next tick on the new date', () => {
    countReps(app, 'push-ups', 1, 20_001);
    expect(getDayReps(app, 'push-ups', '2027-03-02')).toBe(1);
  });

  it('leaves yesterday unchanged on a removal after midnight', () => {
    app.services.clock.advanceClock(20_001);
    app.counterStore.getState().removeRep('push-ups');
    expect(getDayReps(app, 'push-ups', '2027-03-01')).toBe(40);
  });

  it('adds to the stored total when travel repeats the date', async () => {
    await setClock(app, '2027-03-02T01:00:00Z');
    const nextApp = await relaunchStores(app);
    nextApp.services.clock.setTimeZone('America/Los_Angeles');
    countReps(nextApp, 'push-ups', 2);
    await flushPromises();
    expect(getDayReps(await relaunchStores(nextApp), 'push-ups')).toBe(42);
  });

  it('keeps reps that wait for a failed read of the repeated date', async () => {
    await setClock(app, '2027-03-02T01:00:00Z');
    const nextApp = await relaunchStores(app);
    nextApp.services.storage.shouldFailReads = true;
    nextApp.services.clock.setTimeZone('America/Los_Angeles');
    countReps(nextApp, 'push-ups', 2);
    await flushPromises();
    nextApp.services.storage.shouldFailReads = false;
    await jest.advanceTimersByTimeAsync(3_000);
    expect(getDayReps(nextApp, 'push-ups')).toBe(42);
  });
});
