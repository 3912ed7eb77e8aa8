import { saveGoal } from '../../../test-utils/launchStores';
import { pressControl, renderApp } from '../../../test-utils/renderApp';

it('copies the training days of another exercise', async () => {
  const { storage } = await renderApp({
    seedData: app => {
      saveGoal(app, 'squats', { scheduledWeekdays: [1, 3, 5] });
      saveGoal(app, 'push-ups');
    },
  });
  await pressControl('Options for Push-ups');
  await pressControl('Edit goal');
  await pressControl('Mon · Wed · Fri', 'radio');
  await pressControl('Save');
  expect(
    JSON.parse(storage.data.primary.get('v1/goalRevisions')).at(-1),
  ).toMatchObject({ exerciseId: 'push-ups', scheduledWeekdays: [1, 3, 5] });
});
