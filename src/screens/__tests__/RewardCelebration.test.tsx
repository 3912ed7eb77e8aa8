import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../domain/localTime';
import { flushUpdates } from '../../test-utils/advanceTimers';
import { saveGoal } from '../../test-utils/launchStores';
import { pressControl, renderApp } from '../../test-utils/renderApp';
import {
  PHONE_SIZE,
  resizeWindow,
  TABLET_SIZE,
} from '../../test-utils/resizeWindow';

function seedData(app) {
  ['push-ups', 'squats', 'running'].forEach(exerciseId =>
    saveGoal(app, exerciseId),
  );
}

async function countFirstRep(windowSize = PHONE_SIZE) {
  const services = await renderApp({ seedData, windowSize });
  await pressControl(/^Push-ups/);
  await pressControl('Add 1 rep');
  return services;
}

async function startTimerFromHome() {
  const services = await renderApp({ seedData });
  await pressControl(/^Running/);
  await pressControl('Start');
  await pressControl('Back');
  return services;
}

function queryContinueButton() {
  return screen.queryByRole('button', { name: 'Continue' });
}

describe('an unlock on the Counter', () => {
  it('shows a notice instead of the celebration', async () => {
    await countFirstRep();
    expect(screen.getByTestId('unlock-notice')).toHaveTextContent(
      'New touch effectSparks',
    );
    expect(queryContinueButton()).toBeNull();
  });

  it('removes its notice after 3 s', async () => {
    await countFirstRep();
    await act(() => jest.advanceTimersByTimeAsync(3_000));
    expect(screen.queryByTestId('unlock-notice')).toBeNull();
  });

  it.each([
    [
      'going back on a phone',
      PHONE_SIZE,
      () => screen.getByRole('button', { name: 'Back' }),
    ],
    [
      'changing exercise on a tablet',
      TABLET_SIZE,
      () => screen.getByRole('button', { name: /^Squats/ }),
    ],
    ['changing tab on a tablet', TABLET_SIZE, () => screen.getByText('My Gym')],
  ])('is celebrated after %s', async (_action, windowSize, getControl) => {
    await countFirstRep(windowSize);
    fireEvent.press(getControl());
    await flushUpdates();
    expect(queryContinueButton()).toBeOnTheScreen();
  });

  it.each([
    ['one pane to two', PHONE_SIZE, TABLET_SIZE],
    ['two panes to one', TABLET_SIZE, PHONE_SIZE],
  ])(
    'is not celebrated in a rotation from %s',
    async (_direction, startSize, endSize) => {
      await countFirstRep(startSize);
      resizeWindow(endSize);
      await flushUpdates();
      expect(screen.getByTestId('counter-card')).toBeOnTheScreen();
      expect(queryContinueButton()).toBeNull();
    },
  );
});

describe('the celebration', () => {
  it('selects its item on request', async () => {
    const { storageInstances } = await countFirstRep();
    await pressControl('Back');
    await pressControl('Use it now');
    const values = await storageInstances.primary.getMany(['v1/settings']);
    expect(JSON.parse(values['v1/settings']).effectId).toBe('sparks');
  });

  it('waits for an open sheet', async () => {
    const { clock } = await startTimerFromHome();
    fireEvent.press(screen.getByText('My Gym'));
    await flushUpdates();
    await pressControl(/^3-day streak/);
    clock.advanceClock(MINUTE_MS);
    await flushUpdates();
    await flushUpdates();
    expect(queryContinueButton()).toBeNull();
    await pressControl('Done');
    expect(queryContinueButton()).toBeOnTheScreen();
  });

  it('covers several unlocks with one dismissal', async () => {
    const { clock } = await startTimerFromHome();
    clock.advanceClock(100 * MINUTE_MS);
    await flushUpdates();
    expect(
      screen.getByRole('heading', { name: '2 new rewards' }),
    ).toBeOnTheScreen();
    await pressControl('Continue');
    await flushUpdates();
    expect(queryContinueButton()).toBeNull();
  });
});
