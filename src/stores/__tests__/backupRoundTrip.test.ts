import fc from 'fast-check';
import { canCorrectTotal } from '../../domain/correction';
import { addDays, DAY_MS } from '../../domain/localDate';
import { calculateExerciseStats } from '../../domain/statistics/exerciseStats';
import { calculateOverallStats } from '../../domain/statistics/overallStats';
import {
  exportBackupText,
  restoreBackupText,
} from '../../test-utils/backupFiles';
import {
  advanceClock,
  countReps,
  getCurrentStores,
  launchStores,
  saveGoal,
  type TestApp,
} from '../../test-utils/launchStores';

type Action = (app: TestApp, exerciseId: string, amount: number) => unknown;

function getRecentDate(app: TestApp, amount: number) {
  return addDays(app.activityStore.getState().today.localDate, -(amount % 3));
}

const ACTIONS: Record<string, Action> = {
  countReps: (app, exerciseId, amount) => countReps(app, exerciseId, amount),
  addFiveReps: (app, exerciseId) =>
    app.counterStore.getState().addFiveReps(exerciseId),
  removeRep: (app, exerciseId) =>
    app.counterStore.getState().removeRep(exerciseId),
  correctTotal: async (app, exerciseId, amount) => {
    const { getDay, today } = app.activityStore.getState();
    const localDate = getRecentDate(app, amount);
    if (canCorrectTotal(getDay(localDate), exerciseId, today.localDate)) {
      await app.counterStore
        .getState()
        .correctTotal(exerciseId, localDate, amount * 7);
    }
  },
  saveGoal: (app, exerciseId, amount) =>
    saveGoal(app, exerciseId, {
      repsPerSet: amount,
      scheduledWeekdays: [1, 3, 5],
    }),
  removeExercise: (app, exerciseId) =>
    app.exerciseStore.getState().removeExercise(exerciseId),
  markRestDay: (app, _, amount) =>
    app.activityStore
      .getState()
      .setRestDates([getRecentDate(app, amount)], true),
  recordCheckIn: app => app.rewardStore.getState().recordCheckIn(),
  dismissCelebration: app => app.rewardStore.getState().dismissCelebration(),
  advanceClock: (app, _, amount) => advanceClock(app, amount * 1_800_000),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  exerciseIndex: fc.nat(3),
  amount: fc.integer({ min: 1, max: 150 }),
});

function getVisibleState(app: TestApp, exerciseIds: string[]) {
  const { history, today, goalRevisions, restDates } =
    app.activityStore.getState();
  const { customExercises, exerciseOrder } = app.exerciseStore.getState();
  const { checkInDates, unlocks, metrics } = app.rewardStore.getState();
  const timeline = { history: history!, today };
  return {
    timeline,
    overallStats: calculateOverallStats(timeline, 'allTime', () => 'reps'),
    exerciseStats: exerciseIds.map(exerciseId =>
      calculateExerciseStats(timeline, 'allTime', exerciseId),
    ),
    goalRevisions,
    restDates,
    customExercises,
    exerciseOrder,
    checkInDates,
    unlocks,
    metrics,
    settings: app.settingsStore.getState().settings,
  };
}

it('restores the visible state of any history after Delete all', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 40 }),
      fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
      async (randomName, steps) => {
        const app = await launchStores();
        const { createCustomExercise } = app.exerciseStore.getState();
        const exerciseIds = ['Squat, "deep"', '버피', randomName]
          .map(name =>
            createCustomExercise({ name, category: 'core', mode: 'reps' }),
          )
          .concat('push-ups');
        exerciseIds.forEach(exerciseId => saveGoal(app, exerciseId));
        await advanceClock(app, 2 * DAY_MS);
        for (const { actionName, exerciseIndex, amount } of steps) {
          await ACTIONS[actionName](app, exerciseIds[exerciseIndex], amount);
        }
        const expectedState = getVisibleState(app, exerciseIds);

        const text = await exportBackupText(app);
        await app.deleteAllData();
        const restoredApp = await restoreBackupText(
          getCurrentStores(app),
          text,
        );

        expect(getVisibleState(restoredApp, exerciseIds)).toEqual(
          expectedState,
        );
        jest.clearAllTimers();
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});
