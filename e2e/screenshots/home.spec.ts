import { BUILT_IN_EXERCISES } from '../../src/data/catalog/builtInExercises';
import { DAY_MS } from '../../src/domain/localDate';
import { advanceClock } from '../support/app';
import { buildTodayEntries } from './support/histories';
import { test } from './support/test';

test('Home in progress', async ({ app, page, screenshots }) => {
  await app.launchApp({ scenario: 'sample' });
  await screenshots.capturePages('home-in-progress');

  await app.openCounter('running');
  await app.tapButton('timer.start');
  await app.waitForText('timer.pause');
  await advanceClock(page, 161_000);
  await app.navigateBack();
  await screenshots.captureScreen('home-running-timer');

  await app.openCardMenu('crunches');
  await screenshots.captureScreen('home-menu');
  await app.tapButton('home.reorder.title');
  await app.waitForText('home.reorder.hint');
  await screenshots.captureScreen('home-reorder');
  await app.navigateBack();

  await app.openCardMenu('crunches');
  await app.tapButton('home.menu.editGoal');
  await app.waitForText('goal.setsPerDay');
  await screenshots.capturePages('goal-edit');
  // Saturday is the sixth or the seventh weekday, depending on the locale.
  await page.getByRole('checkbox').nth(5).tap();
  await page.getByRole('checkbox').nth(6).tap();
  await app.tapButton('common.save');
  await app.getControl('button', 'home.restDays').scrollIntoViewIfNeeded();
  await screenshots.captureScreen('home-not-scheduled');

  await app.openCardMenu('running');
  await app.tapButton('home.menu.editGoal');
  await page.getByRole('radio').tap();
  await screenshots.captureScreen('goal-timed-schedule');
});

test('Home on a rest day', async ({ app, page, screenshots }) => {
  await app.launchApp({ scenario: 'sample', hasAd: true });
  await page.getByTestId('ad-image').waitFor();
  await screenshots.captureScreen('home-ad');

  await app.tapButton('home.restDays');
  await screenshots.capturePages('rest-days');
  await page.getByRole('dialog').getByText('23', { exact: true }).tap();
  await page.getByRole('dialog').getByText('27', { exact: true }).tap();
  await screenshots.captureScreen('rest-days-range');
  await app.tapButton('day.restDays.mark', { count: 5 });
  await app.waitForModalClose();
  await screenshots.captureScreen('rest-days-toast');
  await app.getControl('button', 'common.undo').waitFor({ state: 'hidden' });
  await screenshots.capturePages('home-rest-day', 1);
});

test('Home after missed days', async ({ app, page, screenshots }) => {
  await app.launchApp({ scenario: 'sample' });
  await advanceClock(page, 2 * DAY_MS);
  await app.waitForText('home.missedDays.title');
  await screenshots.capturePages('home-missed-days', 2);
});

test('first day with every goal done', async ({ app, screenshots }) => {
  await app.launchWithEntries(
    buildTodayEntries([
      { exerciseId: 'push-ups', repsPerSet: 20, setsPerDay: 5, reps: 112 },
      { exerciseId: 'running', repsPerSet: 20, setsPerDay: 1, reps: 24 },
    ]),
  );
  await screenshots.capturePages('home-all-done', 2);
  await app.openTab('stats');
  await screenshots.captureScreen('stats-one-day');
  await app.openExercise('running');
  await screenshots.capturePages('exercise-stats-one-day', 2);
});

test('Home with 50 exercises', async ({ app, screenshots }) => {
  await app.launchWithEntries(
    buildTodayEntries(
      BUILT_IN_EXERCISES.filter((_, index) => index % 4 === 0).map(
        ({ id }, index) => ({
          exerciseId: id,
          repsPerSet: 10,
          setsPerDay: 1 + ((index * 3) % 20),
          reps: (index * 17) % 60,
        }),
      ),
    ),
  );
  await screenshots.capturePages('home-50-exercises', 3);
});
