import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { launchStores } from '../../test-utils/launchStores';
// Stored by format version 1. Never regenerate it: every later version must open it.
import frozenEntries from './fixtures/storage-v1.json';

function launchFrozenStorage() {
  const services = createFakeServices();
  Object.entries(frozenEntries).forEach(([key, text]) =>
    services.storage.data.primary.set(key, text),
  );
  return launchStores(services);
}

it('opens every rep that format version 1 stored', async () => {
  const app = await launchFrozenStorage();
  expect(app.activityStore.getState().history.pastTotals.totalReps).toBe(142);
});

it('finds no value of format version 1 corrupted', async () => {
  const app = await launchFrozenStorage();
  const { history, loadDay } = app.activityStore.getState();
  await Promise.all(history.pastDays.map(day => loadDay(day.localDate)));
  expect(
    app.services.storage.writtenKeys.filter(key => key.includes('/corrupted/')),
  ).toEqual([]);
});
