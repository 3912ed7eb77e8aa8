import { addDays } from '../../src/domain/localDate';
import { serializeDocument } from '../../src/storage/documents';
import { buildTodayEntries, NOW, TODAY_DATE } from './support/histories';
import { test } from './support/test';

test('My Gym sections', async ({ app, screenshots }) => {
  await app.launchApp({ scenario: 'sample' });
  await app.openTab('myGym');
  await screenshots.capturePages('gym-medals', 3);
  for (const status of ['earned', 'locked'] as const) {
    await app.tapButton(`gym.${status}`);
    await screenshots.captureScreen(`gym-medal-${status}`);
    await app.closeModal();
  }
  for (const [name, section] of [
    ['gym-plates', 'plateTheme'],
    ['gym-sounds', 'sound'],
    ['gym-effects', 'effect'],
  ] as const) {
    await app.selectOption(`gym.sections.${section}`);
    await screenshots.captureScreen(name);
    await app.selectOption('gym.locked');
    await screenshots.captureScreen(`${name}-locked`);
  }
});

test('mascot celebration', async ({ app, page, screenshots }) => {
  await app.launchWithEntries(
    serializeDocument(
      'checkIns',
      [-6, -5, -4, -3, -2, -1].map(dayOffset => ({
        localDate: addDays(TODAY_DATE, dayOffset),
        at: Date.parse(NOW),
      })),
    ),
  );
  await app.openTab('myGym');
  await app.tapButton('gym.checkIn');
  await page.getByRole('alertdialog').waitFor();
  await screenshots.captureScreen('celebration-mascot');
});

for (const [name, reps] of [
  ['celebration-unlockable', 1],
  ['celebration-several', 1_000],
] as const) {
  test(`celebration at a total of ${reps}`, async ({
    app,
    page,
    screenshots,
  }) => {
    await app.launchWithEntries({
      ...buildTodayEntries([
        { exerciseId: 'squats', repsPerSet: 100, setsPerDay: 10, reps },
      ]),
      ...serializeDocument('rewards', []),
    });
    await page.getByRole('alertdialog').waitFor();
    await screenshots.captureScreen(name);
  });
}
