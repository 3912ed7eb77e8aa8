import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { flushUpdates } from '../../test-utils/advanceTimers';
import { saveGoal } from '../../test-utils/launchStores';
import { pressControl, renderApp } from '../../test-utils/renderApp';

async function openCounter({
  exerciseId = 'push-ups',
  goal = {},
  reps = 0,
  settings = {},
} = {}) {
  const services = await renderApp({
    services: createFakeServices({ now: Date.parse('2027-03-01T23:59:00Z') }),
    seedData: async app => {
      saveGoal(app, exerciseId, goal);
      app.settingsStore.getState().updateSettings(settings);
      await app.counterStore
        .getState()
        .correctTotal(exerciseId, '2027-03-01', reps);
    },
  });
  await pressControl(/^(Push-ups|Running),/);
  return services;
}

const getCount = () => screen.getByTestId('rep-count');
const countPlates = () =>
  within(screen.getByTestId('counter-card')).queryAllByTestId('barbell-plate', {
    includeHiddenElements: true,
  }).length;

it('adds two plates for one +5 on a 2×5 goal', async () => {
  await openCounter({ goal: { repsPerSet: 2, setsPerDay: 5 } });
  await pressControl('Add 5 reps');
  expect(countPlates()).toBe(2);
});

it('removes a plate when its set drops below the threshold', async () => {
  await openCounter({ reps: 10 });
  await pressControl('Remove 1 rep');
  expect(countPlates()).toBe(0);
});

it.each([
  ['activate', '4'],
  ['increment', '4'],
  ['decrement', '2'],
])(
  'changes 3 reps on the screen reader action %s to %s',
  async (actionName, expectedText) => {
    await openCounter({ reps: 3 });
    fireEvent(
      screen.getByRole('adjustable', { name: 'Push-ups' }),
      'accessibilityAction',
      { nativeEvent: { actionName } },
    );
    await flushUpdates();
    expect(getCount()).toHaveTextContent(expectedText);
  },
);

it('announces a completed set', async () => {
  await openCounter({ reps: 9 });
  await pressControl('Add 1 rep');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    '10. Set 1 done.',
  );
});

it('shows 0 after midnight without a touch', async () => {
  const { clock } = await openCounter({ reps: 40 });
  clock.advanceClock(120_000);
  await flushUpdates();
  expect(getCount()).toHaveTextContent('0');
});

it('shows the limit message for a refused +5', async () => {
  await openCounter({ reps: 9_995 });
  await pressControl('Add 5 reps');
  expect(
    screen.getByText('The daily limit is 9,999 per exercise.'),
  ).toBeOnTheScreen();
});

it('says that reps are not saved while writes fail', async () => {
  const { storage } = await openCounter();
  storage.shouldFailWrites = true;
  await pressControl('Add 1 rep');
  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
});

it('keeps unsaved reps when Android mounts the app again', async () => {
  const services = await openCounter({ reps: 3 });
  services.storage.shouldFailWrites = true;
  await pressControl('Add 5 reps');
  screen.unmount();
  await renderApp({ services });
  expect(screen.getByLabelText(/^Push-ups, 8 of 20 reps/)).toBeOnTheScreen();
});

it('counts down the rest after a set', async () => {
  const { clock } = await openCounter({
    reps: 9,
    settings: { restTimerSeconds: 30 },
  });
  await pressControl('Add 1 rep');
  clock.advanceClock(10_000);
  await flushUpdates();
  expect(screen.getByText('00:20')).toBeOnTheScreen();
});

it('credits the minutes that the trainee keeps of a forgotten timer', async () => {
  const { clock } = await openCounter({ exerciseId: 'running' });
  await pressControl('Start');
  clock.advanceClock(600 * 60_000);
  await flushUpdates();
  fireEvent.changeText(screen.getByLabelText('Enter Minutes to keep'), '45');
  await pressControl('Keep 45 min');
  expect(getCount()).toHaveTextContent('45');
});
