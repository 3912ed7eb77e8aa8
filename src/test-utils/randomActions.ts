import fc from 'fast-check';
import { canCorrectTotal } from '../domain/correction';
import { addDays } from '../domain/localDate';
import { getLocalTime, HOUR_MS, MINUTE_MS } from '../domain/localTime';
import {
  advanceClock,
  countReps,
  saveGoal,
  type TestApp,
} from './launchStores';

/** Reps by `<localDate>/<exerciseId>`. */
type RepTotals = Record<string, number>;

const exerciseId = fc.constantFrom('push-ups', 'squats');

export const actionArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('tap'),
    exerciseId,
    repCount: fc.constantFrom(1, 1, 3, 60),
  }),
  fc.record({
    type: fc.constantFrom('addFive', 'remove', 'removeExercise'),
    exerciseId,
  }),
  fc.record({
    type: fc.constant('correct'),
    exerciseId,
    daysAgo: fc.nat(2),
    total: fc.nat(80),
  }),
  fc.record({
    type: fc.constant('saveGoal'),
    exerciseId,
    repsPerSet: fc.integer({ min: 1, max: 20 }),
  }),
  fc.record({
    type: fc.constantFrom('startTimer', 'pauseTimer', 'stopTimer', 'markRest'),
  }),
  fc.record({
    type: fc.constant('advanceClock'),
    durationMs: fc.constantFrom(70_000, 25 * MINUTE_MS, 20 * HOUR_MS, -HOUR_MS),
  }),
  fc.record({
    type: fc.constant('travel'),
    timeZone: fc.constantFrom('America/Los_Angeles', 'Asia/Seoul'),
  }),
);

type Action =
  typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs `action` and one tick. Applies counting actions to `expectedTotals`, a model that shares no code with the stores. */
export async function runAction(
  app: TestApp,
  action: Action,
  expectedTotals: RepTotals,
): Promise<void> {
  const { clock } = app.services;
  const { localDate } = getLocalTime(clock.getNow(), clock.getTimeZone());
  const counter = app.counterStore.getState();
  const timer = app.timerStore.getState();

  function addExpectedReps(id: string, delta: number): void {
    const key = `${localDate}/${id}`;
    expectedTotals[key] = Math.max(0, (expectedTotals[key] ?? 0) + delta);
  }

  switch (action.type) {
    case 'tap':
      countReps(app, action.exerciseId, action.repCount, 0);
      addExpectedReps(action.exerciseId, action.repCount);
      break;
    case 'addFive':
      counter.addFiveReps(action.exerciseId);
      addExpectedReps(action.exerciseId, 5);
      break;
    case 'remove':
      counter.removeRep(action.exerciseId);
      addExpectedReps(action.exerciseId, -1);
      break;
    case 'correct': {
      const correctedDate = addDays(localDate, -action.daysAgo);
      if (
        canCorrectTotal(
          app.activityStore.getState().getDay(correctedDate),
          action.exerciseId,
          localDate,
        )
      ) {
        await counter.correctTotal(
          action.exerciseId,
          correctedDate,
          action.total,
        );
        expectedTotals[`${correctedDate}/${action.exerciseId}`] = action.total;
      }
      break;
    }
    case 'saveGoal':
      saveGoal(app, action.exerciseId, { repsPerSet: action.repsPerSet });
      break;
    case 'removeExercise':
      app.exerciseStore.getState().removeExercise(action.exerciseId);
      break;
    case 'markRest':
      app.activityStore.getState().setRestDates([localDate], true);
      break;
    case 'startTimer':
      await timer.startTimer('running');
      break;
    case 'pauseTimer':
      await timer.pauseTimer();
      break;
    case 'stopTimer':
      await (timer.forgottenTimer
        ? timer.resolveForgottenTimer(150)
        : timer.stopTimer('running'));
      break;
    case 'advanceClock':
      clock.advanceClock(action.durationMs);
      break;
    case 'travel':
      clock.setTimeZone(action.timeZone);
      break;
  }
  await advanceClock(app, 0);
}
