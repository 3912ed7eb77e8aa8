import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { flushUpdates } from '../../test-utils/advanceTimers';
import { enterText } from '../../test-utils/enterText';
import { saveGoal } from '../../test-utils/launchStores';
import { pressControl, renderApp } from '../../test-utils/renderApp';

async function openFromCatalog(options) {
  await renderApp(options);
  await pressControl('Add your first exercise');
  await pressControl(/^Push-ups,/);
  await pressControl('Add to my list');
}

async function openFromCounter(goal) {
  await renderApp({ seedData: app => saveGoal(app, 'push-ups', goal) });
  await pressControl(/^Push-ups/);
  await pressControl('More options');
  await pressControl('Edit goal');
}

async function openRenameSheet() {
  await renderApp({
    seedData: app => {
      for (const [name, repsPerSet] of [
        ['wall sit', 5],
        ['Tyre flips', 8],
      ]) {
        const exerciseId = app.exerciseStore
          .getState()
          .createCustomExercise({ name, category: 'lowerBody', mode: 'reps' });
        saveGoal(app, exerciseId, { repsPerSet });
      }
    },
  });
  await pressControl('Options for wall sit');
  await pressControl('Edit goal');
  await pressControl('Rename exercise');
}

describe('a new exercise', () => {
  it('starts from its default goal on all seven days', async () => {
    await openFromCatalog();

    expect(screen.getByTestId('daily-target')).toHaveTextContent('30');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(7);
  });

  it('starts from its last goal after a removal', async () => {
    await openFromCatalog({
      seedData: app => {
        saveGoal(app, 'push-ups', {
          repsPerSet: 25,
          setsPerDay: 4,
          scheduledWeekdays: [3],
        });
        app.exerciseStore.getState().removeExercise('push-ups');
      },
    });

    expect(screen.getByTestId('daily-target')).toHaveTextContent('100');
    expect(
      screen.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName('Wednesday');
  });

  it('is not added to Home without a save', async () => {
    await openFromCatalog();
    await pressControl('Back');
    await pressControl('Back');
    await pressControl('Back');

    expect(
      screen.getByRole('button', { name: 'Add your first exercise' }),
    ).toBeOnTheScreen();
  });
});

describe('an exercise opened from its Counter', () => {
  it('returns to the Counter after two quick presses of Save', async () => {
    await openFromCounter();
    await enterText('Enter Reps per set', '15');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushUpdates();

    expect(screen.getByTestId('counter-card')).toBeOnTheScreen();
    expect(screen.getByText('15 reps × 2 sets')).toBeOnTheScreen();
  });

  it('returns to Home after a removal', async () => {
    await openFromCounter();
    await pressControl('Remove from my list');

    expect(
      screen.getByRole('button', { name: 'Add your first exercise' }),
    ).toBeOnTheScreen();
    expect(
      screen.queryByTestId('counter-card', { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe('training days', () => {
  it('refuses to clear the last day', async () => {
    await openFromCounter({ scheduledWeekdays: [1, 5] });
    await pressControl('Monday', 'checkbox');
    await pressControl('Friday', 'checkbox');

    expect(
      screen.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName('Friday');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Keep at least one training day.',
    );
  });

  it('clears the error when a schedule shortcut adds days', async () => {
    await renderApp({
      seedData: app => {
        saveGoal(app, 'push-ups', { scheduledWeekdays: [5] });
        saveGoal(app, 'squats', { scheduledWeekdays: [1, 3] });
      },
    });
    await pressControl('Options for Push-ups');
    await pressControl('Edit goal');
    await pressControl('Friday', 'checkbox');
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    await pressControl('Mon · Wed', 'radio');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('starts on the first weekday of the region', async () => {
    const services = createFakeServices();
    services.deviceLocale.firstWeekday = 6;
    await openFromCatalog({ services });

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Saturday');
  });
});

describe('renaming', () => {
  it('accepts the same name in another letter case', async () => {
    await openRenameSheet();
    await enterText('Name', 'Wall Sit');
    await pressControl('Rename');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /^Wall Sit/ })).toBeOnTheScreen();
  });

  it('links a duplicate name to the goal of the other exercise', async () => {
    await openRenameSheet();
    await enterText('Name', 'tyre flips');
    await pressControl('Rename');
    await pressControl('Open “Tyre flips”', 'link');

    expect(screen.getByLabelText('Enter Reps per set')).toHaveDisplayValue('8');
  });
});
