import { calculateLifetimeTotals } from '../../domain/history';
import { DAY_MS } from '../../domain/localDate';
import {
  advanceClock,
  countReps,
  launchWithGoal,
  relaunchStores,
} from '../../test-utils/launchStores';

let app;

beforeEach(async () => {
  app = await launchWithGoal();
});

const getDay = localDate => app.activityStore.getState().getDay(localDate);

function getCurrentStreak() {
  const { history, today } = app.activityStore.getState();
  return calculateLifetimeTotals(history, today).currentStreak;
}

it('rejects a correction above the daily limit', async () => {
  await expect(
    app.counterStore.getState().correctTotal('push-ups', '2027-03-01', 10_000),
  ).rejects.toThrow('total must be an integer from 0 to 9999, received 10000');
});

describe('with the goal met on Mar 1 to 16 and 18', () => {
  beforeEach(async () => {
    for (let day = 1; day <= 18; day += 1) {
      countReps(app, 'push-ups', day === 17 ? 0 : 20);
      await advanceClock(app, day === 18 ? 0 : DAY_MS);
    }
    app = await relaunchStores(app);
  });

  it('has a streak of 1', () => {
    expect(getCurrentStreak()).toBe(1);
  });

  it('has a streak of 18 once Mar 17 is corrected', async () => {
    await app.counterStore
      .getState()
      .correctTotal('push-ups', '2027-03-17', 20);
    expect(getCurrentStreak()).toBe(18);
  });

  it('gives corrected reps no combo, sequence or hour', async () => {
    await app.counterStore
      .getState()
      .correctTotal('push-ups', '2027-03-17', 20);
    expect(getDay('2027-03-17').summary).toMatchObject([
      { reps: 20, bestCombo: 0, bestSet: 0, repsByHour: [] },
    ]);
  });

  it('appends a correction to the stored events of its date', async () => {
    await app.counterStore
      .getState()
      .correctTotal('push-ups', '2027-03-02', 23);
    expect(getDay('2027-03-02').summary).toMatchObject([
      { reps: 23, eventCount: 21 },
    ]);
  });
});
