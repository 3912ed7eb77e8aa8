import type { Page } from '@playwright/test';
import { HOUR_MS } from '../../src/domain/localTime';
import { advanceClock, setLifecycleState } from '../support/app';
import { expectCount, getCounterCard } from '../support/counter';
import { doubleTap } from '../support/touch';
import { buildTodayEntries } from './support/histories';
import { test } from './support/test';

function countReps(page: Page, repCount: number): Promise<void> {
  return doubleTap(getCounterCard(page), repCount);
}

test('Counter with combos', async ({ app, page, screenshots }) => {
  await app.launchApp({ scenario: 'sample' });
  await app.openCounter('crunches');
  await screenshots.captureScreen('counter-zero');
  let count = 0;
  for (const [name, combo] of [
    ['counter-combo-nice', 10],
    ['counter-combo-great', 27],
    ['counter-done-combo-fever', 50],
    ['counter-done-combo-legend', 100],
  ] as const) {
    await countReps(page, combo - count);
    count = combo;
    await expectCount(page, String(count));
    await screenshots.captureScreen(name);
  }
  await advanceClock(page, 5_000);
  await screenshots.captureScreen('counter-done');
});

test('Counter menu', async ({ app, page, screenshots }) => {
  await app.launchApp({ scenario: 'sample' });
  await app.openCounter('push-ups');
  await screenshots.captureScreen('counter-in-progress');
  await app.tapButton('common.moreOptions');
  await screenshots.captureScreen('counter-menu');
  await app.tapButton('counter.restTimer');
  await app.selectOption('common.secondsShort', { count: 90 });
  await app.waitForModalClose();
  await countReps(page, 13);
  await page.getByRole('timer').waitFor();
  await screenshots.captureScreen('counter-rest');
});

test('Counter at the daily limit', async ({ app, page, screenshots }) => {
  await page.clock.install();
  await app.launchWithEntries(
    buildTodayEntries([
      { exerciseId: 'push-ups', repsPerSet: 300, setsPerDay: 20, reps: 5_990 },
    ]),
  );
  await app.openCounter('push-ups');
  await screenshots.captureScreen('counter-20-sets');
  const addFiveReps = (): Promise<void> => app.tapButton('counter.addFive');
  await screenshots.captureFrame('counter-plus-five', 200, addFiveReps);
  await addFiveReps();
  await page.clock.fastForward(2_000);
  await screenshots.captureScreen('counter-6000');

  await app.tapButton('common.moreOptions');
  await app.tapButton('home.menu.correctTotal');
  await page.getByRole('textbox').fill('9999');
  await app.tapButton('common.save');
  await app.waitForModalClose();
  await screenshots.captureFrame('counter-limit-toast', 200, addFiveReps);
});

test('Counter with an unlock', async ({ app, page, screenshots }) => {
  await page.clock.install();
  await app.launchWithEntries(
    buildTodayEntries([
      { exerciseId: 'push-ups', repsPerSet: 10, setsPerDay: 3, reps: 0 },
    ]),
  );
  await app.openCounter('push-ups');
  await screenshots.captureFrame('counter-unlock-notice', 300, () =>
    countReps(page, 1),
  );
});

test('timed Counter', async ({ app, page, screenshots }) => {
  await app.launchApp({ scenario: 'sample' });
  await app.openCounter('running');
  await screenshots.captureScreen('counter-timed-idle');
  await app.tapButton('timer.start');
  await app.waitForText('timer.hints.running');
  await advanceClock(page, 161_000);
  await screenshots.captureScreen('counter-timed-running');
  await app.tapButton('timer.pause');
  await screenshots.captureScreen('counter-timed-paused');

  await app.tapButton('timer.resume');
  await app.waitForText('timer.hints.running');
  await setLifecycleState(page, 'background');
  await advanceClock(page, 4.5 * HOUR_MS);
  await setLifecycleState(page, 'active');
  await app.waitForText('timer.forgotten.title');
  await screenshots.capturePages('counter-timed-forgotten');
});
