import fc from 'fast-check';
import { DAY_MS } from '../../domain/localDate';
import { HOUR_MS } from '../../domain/localTime';
import { sumValues } from '../../domain/numbers';
import { calculateExerciseStats } from '../../domain/statistics/exerciseStats';
import { calculateOverallStats } from '../../domain/statistics/overallStats';
import { calculateTrend } from '../../domain/statistics/trend';
import {
  advanceClock,
  countReps,
  launchStores,
  relaunchStores,
  saveGoal,
} from '../../test-utils/launchStores';

const EXERCISE_IDS = ['push-ups', 'squats'];
const ACTIONS = {
  tap: (app, { exerciseId, amount }) => countReps(app, exerciseId, amount),
  addFive: (app, { exerciseId }) =>
    app.counterStore.getState().addFiveReps(exerciseId),
  remove: (app, { exerciseId }) =>
    app.counterStore.getState().removeRep(exerciseId),
  correctToday: (app, { exerciseId, amount }) =>
    app.counterStore
      .getState()
      .correctTotal(
        exerciseId,
        app.activityStore.getState().today.localDate,
        amount,
      ),
  correctFirstDate: (app, { exerciseId, amount }) =>
    app.counterStore.getState().correctTotal(exerciseId, '2027-03-01', amount),
  changeGoal: (app, { exerciseId, amount }) =>
    saveGoal(app, exerciseId, { repsPerSet: amount + 1 }),
};

const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS)),
    exerciseId: fc.constantFrom(...EXERCISE_IDS),
    amount: fc.nat(12),
    gapMs: fc.constantFrom(0, 900, 25_000, HOUR_MS, 5 * HOUR_MS, DAY_MS),
  }),
  { minLength: 10, maxLength: 40 },
);

/** Calls `assertProperty` with an app in which a generated series of actions has run. */
function assertForGeneratedHistories(assertProperty) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const app = await launchStores();
      EXERCISE_IDS.forEach(exerciseId => saveGoal(app, exerciseId));
      for (const step of steps) {
        await ACTIONS[step.actionName](app, step);
        await advanceClock(app, step.gapMs);
      }
      await assertProperty(app);
      jest.clearAllTimers();
    }),
    { seed: 20270301, numRuns: 40 },
  );
}

function calculateAllStats(app) {
  const timeline = app.activityStore.getState();
  return {
    overall: calculateOverallStats(timeline, 'allTime', () => 'reps'),
    exercises: EXERCISE_IDS.map(exerciseId =>
      calculateExerciseStats(timeline, 'lastYear', exerciseId),
    ),
  };
}

function listStoredEntries(app, keyPrefix) {
  return [...app.services.storage.data.primary].filter(([key]) =>
    key.startsWith(keyPrefix),
  );
}

function listTrendReps(stats) {
  return calculateTrend(stats, 0).periods.map(period => period.reps);
}

describe('statistics of generated histories', () => {
  it('have totals equal to the sum of the stored events', () =>
    assertForGeneratedHistories(app => {
      const events = listStoredEntries(app, 'v1/repEvents/').flatMap(
        ([, value]) => JSON.parse(value),
      );
      const expectedTotal = sumValues(events.map(event => event.delta));
      const { overall, exercises } = calculateAllStats(app);
      expect(overall.totalReps).toBe(expectedTotal);
      expect(sumValues(overall.exerciseTotals.map(total => total.reps))).toBe(
        expectedTotal,
      );
      expect(sumValues(exercises.map(stats => stats.totalReps))).toBe(
        expectedTotal,
      );
      expect(sumValues(exercises.flatMap(stats => stats.repsByWeekday))).toBe(
        expectedTotal,
      );
      expect(sumValues(exercises.flatMap(listTrendReps))).toBe(expectedTotal);
    }));

  it('have no negative bar', () =>
    assertForGeneratedHistories(app => {
      const { overall, exercises } = calculateAllStats(app);
      const barValues = [overall, ...exercises].flatMap(stats => [
        ...stats.repsByDay,
        ...stats.repsByHour,
        ...(stats.repsByWeekday ?? []),
        ...listTrendReps(stats),
      ]);
      expect(Math.min(...barValues)).toBeGreaterThanOrEqual(0);
    }));

  it('have no best set above the best day', () =>
    assertForGeneratedHistories(app => {
      for (const { bestSet, bestDay } of calculateAllStats(app).exercises) {
        expect(bestSet?.reps ?? 0).toBeLessThanOrEqual(bestDay?.reps ?? 0);
      }
    }));

  it('do not change when every day summary is rebuilt', () =>
    assertForGeneratedHistories(async app => {
      const expectedStats = calculateAllStats(app);
      for (const [key] of listStoredEntries(app, 'v1/daySummaries/')) {
        app.services.storage.data.primary.delete(key);
      }
      const relaunchedApp = await relaunchStores(app);
      await advanceClock(relaunchedApp, 0);
      expect(calculateAllStats(relaunchedApp)).toEqual(expectedStats);
    }));
});
