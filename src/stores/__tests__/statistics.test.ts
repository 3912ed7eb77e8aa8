import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { listDates } from '../../domain/localDate';
import { calculateExerciseStats } from '../../domain/statistics/exerciseStats';
import { calculateOverallStats } from '../../domain/statistics/overallStats';
import { calculateTrend } from '../../domain/statistics/trend';
import { getSummaryKey } from '../../storage/keys';
import {
  countReps,
  flushPromises,
  launchStores,
  relaunchStores,
  saveGoal,
  setClock,
} from '../../test-utils/launchStores';

function getOverallStats(app, range = 'last7Days') {
  return calculateOverallStats(
    app.activityStore.getState(),
    range,
    () => 'reps',
  );
}

async function completeGoalAt(app, instants) {
  for (const instant of instants) {
    await setClock(app, instant);
    countReps(app, 'push-ups', 20);
  }
}

function listNoonInstants(startDate, endDate) {
  return listDates(startDate, endDate).map(
    localDate => `${localDate}T12:00:00Z`,
  );
}

describe.each([
  {
    transition: 'the end',
    instants: [
      '2027-11-06T23:30:00-04:00',
      '2027-11-07T23:30:00-05:00',
      '2027-11-08T23:30:00-05:00',
    ],
    expectedDates: [
      '11-02',
      '11-03',
      '11-04',
      '11-05',
      '11-06',
      '11-07',
      '11-08',
    ],
  },
  {
    transition: 'the start',
    instants: [
      '2027-03-13T00:30:00-05:00',
      '2027-03-14T00:30:00-05:00',
      '2027-03-15T00:30:00-04:00',
    ],
    expectedDates: [
      '03-09',
      '03-10',
      '03-11',
      '03-12',
      '03-13',
      '03-14',
      '03-15',
    ],
  },
])(
  'three goal days across $transition of daylight saving time in New York',
  ({ instants, expectedDates }) => {
    let stats;

    beforeEach(async () => {
      const app = await launchStores(
        createFakeServices({
          now: Date.parse(instants[0]),
          timeZone: 'America/New_York',
        }),
      );
      saveGoal(app, 'push-ups');
      await completeGoalAt(app, instants);
      stats = getOverallStats(app);
    });

    it('are a streak of 3', () => {
      expect(stats.currentStreak).toBe(3);
    });

    it('are the last three bars', () => {
      expect(stats.repsByDay).toEqual([0, 0, 0, 0, 20, 20, 20]);
    });

    it('leave 7 distinct dates in the chart', () => {
      expect(
        calculateTrend(stats, 0).periods.map(period =>
          period.startDate.slice(5),
        ),
      ).toEqual(expectedDates);
    });
  },
);

describe('10×2 met on March 1 to 3, raised to 10×5 on March 4', () => {
  let app;

  beforeEach(async () => {
    app = await launchStores();
    saveGoal(app, 'push-ups');
    await completeGoalAt(app, listNoonInstants('2027-03-01', '2027-03-03'));
    await setClock(app, '2027-03-04T12:00:00Z');
    saveGoal(app, 'push-ups', { setsPerDay: 5 });
    await flushPromises();
  });

  it('has 3 goal days', () => {
    expect(getOverallStats(app).goalDayCount).toBe(3);
  });

  it("has 3 goal days after March 2's summary is corrupted", async () => {
    app.services.storage.data.primary.set(
      getSummaryKey('2027-03-02'),
      '[{"exer',
    );
    expect(getOverallStats(await relaunchStores(app)).goalDayCount).toBe(3);
  });
});

describe('a week of launches with no exercise', () => {
  it('has only zero or null figures', async () => {
    let app = await launchStores();
    for (const instant of listNoonInstants('2027-03-02', '2027-03-07')) {
      await setClock(app, instant);
      app = await relaunchStores(app);
    }
    expect(getOverallStats(app)).toEqual({
      startDate: '2027-03-01',
      dayCount: 7,
      totalReps: 0,
      timedMinutes: 0,
      mode: 'reps',
      setCount: 0,
      goalDayCount: 0,
      dueDayCount: 0,
      restDayCount: 0,
      activeDayCount: 0,
      currentStreak: 0,
      longestStreak: 0,
      changePercentage: null,
      bestCombo: null,
      exerciseTotals: [],
      repsByDay: new Array(7).fill(0),
      repsByHour: new Array(24).fill(0),
    });
  });
});

describe('correcting a missed March 17 to its goal', () => {
  let snapshots;

  beforeAll(async () => {
    const app = await launchStores();
    const createSnapshot = () => ({
      overall: getOverallStats(app, 'last30Days'),
      exercise: calculateExerciseStats(
        app.activityStore.getState(),
        'allTime',
        'push-ups',
      ),
    });
    saveGoal(app, 'push-ups');
    await completeGoalAt(app, [
      ...listNoonInstants('2027-03-01', '2027-03-16'),
      '2027-03-18T12:00:00Z',
    ]);
    const initialSnapshot = createSnapshot();
    await app.counterStore
      .getState()
      .correctTotal('push-ups', '2027-03-17', 20);
    snapshots = [initialSnapshot, createSnapshot()];
  });

  it('takes the streak from 1 to 18', () => {
    expect(snapshots.map(({ overall }) => overall.currentStreak)).toEqual([
      1, 18,
    ]);
  });

  it('does not change the best combo', () => {
    const expectedCombo = { combo: 20, localDate: '2027-03-01' };
    expect(snapshots.map(({ overall }) => overall.bestCombo)).toEqual([
      expectedCombo,
      expectedCombo,
    ]);
  });

  it('does not change the hour histogram', () => {
    const expectedHistogram = new Array(24).fill(0).with(12, 340);
    expect(snapshots.map(({ exercise }) => exercise.repsByHour)).toEqual([
      expectedHistogram,
      expectedHistogram,
    ]);
  });
});
