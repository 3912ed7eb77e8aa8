import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { TAB_ROLE } from '../../components/common/tabRoles';
import { flushUpdates } from '../../test-utils/advanceTimers';
import { countReps, saveGoal, setClock } from '../../test-utils/launchStores';
import { pressControl, renderApp } from '../../test-utils/renderApp';
import { TABLET_SIZE } from '../../test-utils/resizeWindow';

/** Push-ups at 10×2: 25 on Monday, March 1, none on March 2, and 5 today. */
async function seedThreeDays(app) {
  saveGoal(app, 'push-ups');
  countReps(app, 'push-ups', 25);
  await setClock(app, '2027-03-03T07:00:00Z');
  countReps(app, 'push-ups', 5);
}

async function seedRun(app) {
  saveGoal(app, 'running');
  await app.counterStore.getState().correctTotal('running', '2027-03-01', 8);
}

async function openStats(options) {
  const services = await renderApp(options);
  await pressControl('Stats', TAB_ROLE);
  return services;
}

async function openMissedDay() {
  await openStats({ seedData: seedThreeDays });
  fireEvent(
    screen.getByLabelText('Tuesday, Mar 2, 0 reps'),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'activate' },
    },
  );
  await pressControl('View day');
}

async function submitCorrection(text) {
  await pressControl('Correct Push-ups');
  fireEvent.changeText(screen.getByLabelText('Total reps'), text);
  await pressControl('Save');
}

describe('Stats', () => {
  it('shows "No workouts yet" for a goal without reps', async () => {
    await openStats({ seedData: app => saveGoal(app, 'push-ups') });
    expect(screen.getByText('No workouts yet')).toBeVisible();
  });

  it('names the tier of the best combo', async () => {
    await openStats({ seedData: seedThreeDays });
    expect(
      screen.getByLabelText('Best combo, ×25, Great · Monday'),
    ).toBeVisible();
  });

  it('shows a dash for a best combo of 1', async () => {
    await openStats({
      seedData: app => {
        saveGoal(app, 'push-ups');
        countReps(app, 'push-ups', 1);
      },
    });

    expect(
      screen.getByLabelText('Best combo, –, None in this period'),
    ).toBeVisible();
  });

  it('counts goal days out of the due dates that are not rest days', async () => {
    await openStats({
      seedData: async app => {
        await seedThreeDays(app);
        app.activityStore.getState().setRestDates(['2027-03-02'], true);
      },
    });

    expect(screen.getByLabelText('Goal days, 1 / 2, 1 rest day')).toBeVisible();
  });

  it('shows a total of timed minutes in minutes', async () => {
    await openStats({ seedData: seedRun });

    expect(screen.getByLabelText('Total time, 8 min')).toBeVisible();
    expect(screen.getByLabelText('Monday, Mar 1, 8 min')).toBeVisible();
  });

  it('lists a removed exercise in a range without reps', async () => {
    await openStats({
      seedData: async app => {
        await seedThreeDays(app);
        app.exerciseStore.getState().removeExercise('push-ups');
        await setClock(app, '2027-05-01T12:00:00Z');
      },
    });
    expect(
      screen.getByRole('button', {
        name: 'Push-ups, 0 reps, 0 sets · Removed',
      }),
    ).toBeVisible();
  });

  it('moves to the new date at midnight', async () => {
    const { clock } = await openStats({ seedData: seedThreeDays });
    await pressControl('Today', 'radio');
    expect(screen.getByLabelText('Total reps, 5')).toBeVisible();
    act(() => clock.setNow(Date.parse('2027-03-04T00:00:01Z')));
    await flushUpdates();
    expect(screen.getByLabelText('Total reps, 0')).toBeVisible();
  });

  it('opens an exercise beside the overview on a tablet', async () => {
    await openStats({ seedData: seedThreeDays, windowSize: TABLET_SIZE });
    expect(screen.getByText('Take a closer look')).toBeVisible();
    await pressControl(/^Push-ups, 30 reps/);
    expect(
      screen.getByLabelText('Daily average, 10, over 3 days'),
    ).toBeVisible();
    expect(screen.getByLabelText('Total reps, 30')).toBeVisible();
  });
});

describe('Exercise stats', () => {
  it('shows a timed exercise in minutes', async () => {
    await openStats({ seedData: seedRun });
    await pressControl(/^Running, 8 min/);
    expect(screen.getByLabelText('Best day, 8 min, Mar 1')).toBeVisible();
  });

  it("names the region's first weekday when two weekdays tie", async () => {
    await openStats({
      services: createFakeServices({ firstWeekday: 1 }),
      seedData: async app => {
        saveGoal(app, 'push-ups');
        countReps(app, 'push-ups', 3);
        await setClock(app, '2027-03-07T12:00:00Z');
        countReps(app, 'push-ups', 3);
      },
    });
    await pressControl(/^Push-ups, 6 reps/);
    expect(screen.getByText('Monday is your biggest day')).toBeVisible();
  });

  it('gives screen readers the state of each calendar date', async () => {
    await openStats({ seedData: seedThreeDays });
    await pressControl(/^Push-ups, 30 reps/);
    expect(screen.getByLabelText('Monday, Mar 1, Done')).toBeEnabled();
    expect(screen.getByLabelText('Tuesday, Mar 2, Missed')).toBeEnabled();
    expect(
      screen.getByLabelText('Wednesday, Mar 3, Today, Partial'),
    ).toBeEnabled();
    expect(screen.getByLabelText('Thursday, Mar 4, To do')).toBeDisabled();
  });
});

describe('the day sheet', () => {
  beforeEach(openMissedDay);

  it('saves three times the goal without a confirmation', async () => {
    await submitCorrection('60');
    expect(
      screen.getByLabelText('Push-ups, 60 reps, Goal: 20 reps, Done'),
    ).toBeOnTheScreen();
  });

  it('stores nothing when a high total is not confirmed', async () => {
    await submitCorrection('61');
    await pressControl('Change the number');
    await pressControl('Cancel');
    expect(
      screen.getByLabelText('Push-ups, 0 reps, Goal: 20 reps'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['10000', 'A day’s total can’t be more than 9,999.'],
    ['', 'Enter a whole number from 0 to 9,999.'],
  ])('refuses the total "%s"', async (text, expectedMessage) => {
    await submitCorrection(text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('undoes a rest day inside the sheet', async () => {
    await pressControl('Mark as rest day');
    expect(screen.getByText('Rest day')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByText('Goal missed')).toBeOnTheScreen();
  });
});
