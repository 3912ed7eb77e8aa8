import fc from 'fast-check';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { launchStores, saveGoal } from '../../test-utils/launchStores';
import { actionArbitrary, runAction } from '../../test-utils/randomActions';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 40);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = SEQUENCE_COUNT * 5_000;
const sequenceArbitrary = fc.array(actionArbitrary, {
  minLength: 8,
  maxLength: 24,
});

const CORRUPTIONS = {
  truncated: (values, key) =>
    values.set(key, values.get(key).slice(0, values.get(key).length / 2)),
  mistyped: (values, key) => values.set(key, '{"unexpected":1}'),
  missing: (values, key) => values.delete(key),
};

const omitZeros = totals =>
  Object.fromEntries(Object.entries(totals).filter(([, reps]) => reps !== 0));
const omitTimed = totals =>
  Object.fromEntries(
    Object.entries(totals).filter(([key]) => !key.endsWith('/running')),
  );

function sumStoredEvents(values) {
  const totals = {};
  for (const [key, text] of values) {
    const [, kind, localDate, exerciseId] = key.split('/');
    if (kind === 'repEvents') {
      const totalKey = `${localDate}/${exerciseId}`;
      totals[totalKey] = JSON.parse(text).reduce(
        (sum, event) => sum + event.delta,
        totals[totalKey] ?? 0,
      );
    }
  }
  return omitZeros(totals);
}

function getDisplayedTotals(app) {
  const days = app.activityStore
    .getState()
    .listDays('2027-02-27', '2027-03-24');
  return omitZeros(
    Object.fromEntries(
      days.flatMap(day =>
        day.summary.map(({ exerciseId, reps }) => [
          `${day.localDate}/${exerciseId}`,
          reps,
        ]),
      ),
    ),
  );
}

/** Runs `actions`, and returns the device as it was after each write: what a kill at that point leaves. */
async function recordWrites(actions) {
  const app = await launchStores(
    createFakeServices({ now: Date.parse('2027-03-01T23:40:00Z') }),
  );
  const { clock, storage, storageInstances } = app.services;
  const snapshots = [];
  const expectedTotals = {};
  const { setMany } = storageInstances.primary;
  storageInstances.primary.setMany = async entries => {
    await setMany(entries);
    snapshots.push({
      values: new Map(storage.data.primary),
      now: clock.getNow(),
      timeZone: clock.getTimeZone(),
    });
  };

  ['push-ups', 'squats', 'running'].forEach(exerciseId =>
    saveGoal(app, exerciseId),
  );
  for (const action of actions) {
    await runAction(app, action, expectedTotals);
    const totalsAfterAction = getDisplayedTotals(app);
    snapshots.forEach(
      snapshot => (snapshot.totalsAfterAction ??= totalsAfterAction),
    );
  }
  return { snapshots, expectedTotals: omitZeros(expectedTotals) };
}

/** Launches a copy of the device, which has a passcode. */
function launchSnapshot(
  { values, now, timeZone },
  corruptValues = () => undefined,
) {
  jest.clearAllTimers();
  const services = createFakeServices({ now, timeZone });
  services.passcodeStorage.passcodeHash = 'hash';
  values.forEach((text, key) => services.storage.data.primary.set(key, text));
  corruptValues(services.storage.data.primary);
  return launchStores(services);
}

it(
  'shows every stored rep exactly once after a kill at any write',
  () =>
    fc.assert(
      fc.asyncProperty(sequenceArbitrary, async actions => {
        const { snapshots, expectedTotals } = await recordWrites(actions);
        for (const snapshot of snapshots) {
          const storedTotals = sumStoredEvents(snapshot.values);
          const displayedTotals = getDisplayedTotals(
            await launchSnapshot(snapshot),
          );
          expect(omitTimed(displayedTotals)).toEqual(omitTimed(storedTotals));
          // A launch may credit timer minutes that the kill interrupted, but none twice.
          for (const key of Object.keys({
            ...storedTotals,
            ...displayedTotals,
          })) {
            expect(displayedTotals[key]).toBeGreaterThanOrEqual(
              storedTotals[key] ?? 0,
            );
            expect(displayedTotals[key]).toBeLessThanOrEqual(
              Math.max(
                storedTotals[key] ?? 0,
                snapshot.totalsAfterAction[key] ?? 0,
              ),
            );
          }
        }
        expect(omitTimed(sumStoredEvents(snapshots.at(-1).values))).toEqual(
          expectedTotals,
        );
      }),
      { seed: SEED, numRuns: SEQUENCE_COUNT },
    ),
  TIMEOUT_MS,
);

describe.each(Object.keys(CORRUPTIONS))('with any one key %s', corruption => {
  function checkEachKey(checkApp) {
    return fc.assert(
      fc.asyncProperty(sequenceArbitrary, async actions => {
        const snapshot = (await recordWrites(actions)).snapshots.at(-1);
        for (const key of snapshot.values.keys()) {
          checkApp(
            await launchSnapshot(snapshot, values =>
              CORRUPTIONS[corruption](values, key),
            ),
            snapshot.values,
          );
        }
      }),
      { seed: SEED, numRuns: Math.ceil(SEQUENCE_COUNT / 20) },
    );
  }

  it(
    'loses no rep',
    () =>
      checkEachKey((app, values) =>
        expect(getDisplayedTotals(app)).toEqual(sumStoredEvents(values)),
      ),
    TIMEOUT_MS,
  );

  it(
    'loses no goal',
    () =>
      checkEachKey((app, values) =>
        expect(app.activityStore.getState().goalRevisions).toEqual(
          JSON.parse(values.get('v1/goalRevisions')),
        ),
      ),
    TIMEOUT_MS,
  );

  it(
    'stays locked',
    () =>
      checkEachKey(app =>
        expect(app.lockStore.getState().status).toBe('locked'),
      ),
    TIMEOUT_MS,
  );
});
