import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { flushUpdates } from '../../test-utils/advanceTimers';
import { countReps, saveGoal } from '../../test-utils/launchStores';
import { pressControl, renderApp } from '../../test-utils/renderApp';
import { TABLET_SIZE } from '../../test-utils/resizeWindow';

function seedTwoGoals(app) {
  saveGoal(app, 'push-ups');
  saveGoal(app, 'squats');
}

function seedCompletedDay(app) {
  saveGoal(app, 'push-ups');
  countReps(app, 'push-ups', 20);
}

const listCardNames = () =>
  screen.getAllByText(/^(Push-ups|Squats)$/).map(text => text.props.children);

it('says when every goal is done', async () => {
  await renderApp({ seedData: seedCompletedDay });
  expect(screen.getByText('All done!')).toBeOnTheScreen();
});

it('shows the streak', async () => {
  await renderApp({ seedData: seedCompletedDay });
  expect(
    screen.getByRole('button', { name: 'Streak: 1 day' }),
  ).toBeOnTheScreen();
});

it('lists an exercise that is not due separately', async () => {
  await renderApp({
    seedData: app => saveGoal(app, 'squats', { scheduledWeekdays: [2] }),
  });
  expect(screen.getByText('Not scheduled today')).toBeOnTheScreen();
});

it('shows the training days of an exercise that is not due', async () => {
  await renderApp({
    seedData: app => saveGoal(app, 'squats', { scheduledWeekdays: [2, 4] }),
  });
  expect(screen.getByText('Tue · Thu')).toBeOnTheScreen();
});

it.each([
  ['2027-03-02', 0],
  ['2027-03-03', 1],
  ['2027-03-16', 1],
  ['2027-03-17', 0],
])(
  'on %s, after a last goal day on Mar 1, shows %i offer to mark rest days',
  async (date, expectedCount) => {
    const { clock } = await renderApp({ seedData: seedCompletedDay });
    clock.setNow(Date.parse(date));
    await flushUpdates();
    expect(screen.queryAllByText('Sick or traveling?')).toHaveLength(
      expectedCount,
    );
  },
);

it('returns from a marked rest day to the daily goal', async () => {
  await renderApp({
    seedData: app => {
      seedTwoGoals(app);
      app.activityStore.getState().setRestDates(['2027-03-01'], true);
    },
  });
  await pressControl('Train today instead');
  expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
});

describe('the card menu', () => {
  beforeEach(async () => {
    await renderApp({ seedData: seedTwoGoals });
    await pressControl('Options for Push-ups');
  });

  it('removes the exercise', async () => {
    await pressControl('Remove from my list');
    expect(listCardNames()).toEqual(['Squats']);
  });

  it('undoes a removal in the same position', async () => {
    await pressControl('Remove from my list');
    await pressControl('Undo');
    expect(listCardNames()).toEqual(['Push-ups', 'Squats']);
  });

  it('reorders the exercises without a drag', async () => {
    await pressControl('Reorder exercises');
    await pressControl('Move Push-ups down');
    await pressControl('Back');
    expect(listCardNames()).toEqual(['Squats', 'Push-ups']);
  });
});

it('updates the list beside the Counter on a tablet', async () => {
  await renderApp({ seedData: seedTwoGoals, windowSize: TABLET_SIZE });
  await pressControl(/^Squats,/);
  await pressControl('Add 5 reps');
  expect(
    screen.getByRole('button', { name: /^Squats, 5 of 20 reps/ }),
  ).toBeOnTheScreen();
});

it('opens on a widget tap', async () => {
  const { homeWidget } = await renderApp({ seedData: seedTwoGoals });
  await pressControl(/^Squats,/);
  act(() => homeWidget.tapWidget());
  await flushUpdates();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

describe('after a failed read at launch', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    services.storage.shouldFailReads = true;
    await renderApp({ services });
  });

  it('is replaced by an error', () => {
    expect(screen.getByText('Can’t open your history')).toBeOnTheScreen();
  });

  it('opens on a retry', async () => {
    services.storage.shouldFailReads = false;
    await pressControl('Try again');
    expect(
      screen.getByRole('button', { name: 'Add your first exercise' }),
    ).toBeOnTheScreen();
  });
});
