import { screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../../components/common/tabRoles';
import { enterText } from '../../test-utils/enterText';
import { saveGoal } from '../../test-utils/launchStores';
import { pressControl, renderApp } from '../../test-utils/renderApp';
import { TABLET_SIZE } from '../../test-utils/resizeWindow';

async function renderCatalog(options) {
  await renderApp(options);
  await pressControl(/^Add (your first )?exercise$/);
}

describe('list', () => {
  it('marks an exercise that is on the list', async () => {
    await renderCatalog({ seedData: app => saveGoal(app, 'push-ups') });

    expect(screen.getByRole('button', { name: /Added$/ })).toHaveAccessibleName(
      'Push-ups, Chest · Triceps, Added',
    );
  });

  it('searches outside the selected category', async () => {
    await renderCatalog();
    await enterText('Search exercises', 'hiking');

    expect(screen.getByRole('button', { name: /^Hiking,/ })).toBeOnTheScreen();
  });

  it('ends the search when a tab is selected', async () => {
    await renderCatalog();
    await enterText('Search exercises', 'hiking');
    await pressControl('Lower body', TAB_ROLE);

    expect(screen.getByLabelText('Search exercises')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: /^Squats,/ })).toBeOnTheScreen();
  });

  it('shows How-to beside the list on a tablet', async () => {
    await renderCatalog({ windowSize: TABLET_SIZE });
    expect(screen.getByText('See how it’s done')).toBeOnTheScreen();
    await pressControl(/^Push-ups,/);

    expect(screen.getByRole('button', { name: /^Push-ups,/ })).toBeSelected();
    expect(
      screen.getByText('Keep one line from head to heels.'),
    ).toBeOnTheScreen();
  });
});

describe('custom exercise', () => {
  it('starts from the query that had no results', async () => {
    await renderCatalog();
    await enterText('Search exercises', ' Tyre flips ');
    await pressControl('Create “Tyre flips”');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tyre flips');
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
    ['PUSH-UPS', 'You already have “Push-ups”.'],
  ])(
    'keeps "%s" in the field with the error "%s"',
    async (name, expectedMessage) => {
      await renderCatalog();
      await pressControl('Custom');
      await enterText('Name', name);
      await pressControl('Continue');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(screen.getByLabelText('Name')).toHaveProp('value', name);
    },
  );

  it('links a duplicate name to the existing exercise', async () => {
    await renderCatalog();
    await pressControl('Custom');
    await enterText('Name', 'squats');
    await pressControl('Continue');
    await pressControl('Open “Squats”', 'link');

    expect(screen.getByRole('heading', { name: 'Squats' })).toBeOnTheScreen();
  });

  it('restores the draft of a closed sheet', async () => {
    await renderCatalog();
    await pressControl('Custom');
    await enterText('Name', 'Tyre fl');
    await pressControl('Weights', 'radio');
    await pressControl('Close');
    await pressControl('Custom');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tyre fl');
    expect(screen.getByRole('radio', { name: 'Weights' })).toBeChecked();
  });

  it('is listed in its category without being added when its goal is not saved', async () => {
    await renderCatalog();
    await pressControl('Custom');
    await enterText('Name', ' Wall   sit ');
    await pressControl('Lower body', 'radio');
    await pressControl('Count minutes', 'radio');
    await pressControl('Continue');
    expect(screen.getByText('Minutes per set')).toBeOnTheScreen();
    await pressControl('Back');

    expect(screen.getByRole(TAB_ROLE, { name: 'Lower body' })).toBeSelected();
    expect(
      screen.getByRole('button', { name: 'Wall sit, Custom exercise, Timed' }),
    ).toBeOnTheScreen();
  });
});
