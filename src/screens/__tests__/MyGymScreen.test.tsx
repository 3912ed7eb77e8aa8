import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../domain/localDate';
import { flushUpdates } from '../../test-utils/advanceTimers';
import { saveGoal } from '../../test-utils/launchStores';
import { pressControl, renderApp } from '../../test-utils/renderApp';

/** Opens My Gym for a trainee with 1,200 reps. */
async function openSection(sectionName = 'Medals') {
  const services = await renderApp({
    seedData: async app => {
      saveGoal(app, 'push-ups');
      await app.counterStore
        .getState()
        .correctTotal('push-ups', '2027-03-01', 1_200);
      app.rewardStore.getState().dismissCelebration();
    },
  });
  fireEvent.press(screen.getByText('My Gym'));
  await flushUpdates();
  await pressControl(sectionName, 'radio');
  return services;
}

describe('the check-in', () => {
  it('is enabled again at midnight', async () => {
    const { clock } = await openSection();
    await pressControl('Check in');
    expect(
      screen.getByRole('button', { name: 'Checked in today' }),
    ).toBeDisabled();
    clock.advanceClock(DAY_MS / 2);
    await flushUpdates();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled();
  });
});

describe('a medal sheet', () => {
  it.each([
    [
      '1,000 reps, Earned',
      'Count 1,000 reps in total',
      'Earned on Mar 1, 2027',
    ],
    [
      '10,000 reps, Locked, 12%',
      'Count 10,000 reps in total',
      '1,200 / 10,000',
    ],
  ])('explains "%s"', async (tileName, expectedRule, expectedStatus) => {
    await openSection();
    await pressControl(tileName);
    expect(screen.getByText(expectedRule)).toBeOnTheScreen();
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });
});

describe('the gallery', () => {
  it('previews a locked item without selecting it', async () => {
    await openSection('Plates');
    await pressControl(/^Wood, Locked/, 'radio');
    expect(screen.getByTestId('unlockable-preview')).toHaveTextContent(
      'Wood1,200 / 2,500Count 2,500 reps in total',
    );
    expect(screen.getByRole('radio', { name: 'Mint, In use' })).toBeChecked();
  });

  it('selects an unlocked item', async () => {
    await openSection('Effects');
    await pressControl('Hearts, Unlocked', 'radio');
    expect(screen.getByRole('radio', { name: 'Hearts, In use' })).toBeChecked();
  });
});

describe('the sound preview', () => {
  it('keeps only the last played sound loaded', async () => {
    const { soundPlayer } = await openSection('Sounds');
    await pressControl(/^Bell/, 'radio');
    await pressControl(/^Duck, Locked/, 'radio');
    expect(soundPlayer.playedSounds).toEqual(['rep_bell', 'rep_duck']);
    expect(soundPlayer.getLoadedSounds()).toEqual(['rep_duck']);
  });

  it('skips a sound that is replaced while it loads', async () => {
    const { soundPlayer } = await openSection('Sounds');
    soundPlayer.loadDelayMs = 100;
    fireEvent.press(screen.getByRole('radio', { name: /^Bell/ }));
    await pressControl(/^Duck/, 'radio');
    expect(soundPlayer.requestedSounds).toEqual(['rep_duck']);
  });

  it.each([
    ['another section', () => fireEvent.press(screen.getByText('Plates'))],
    ['another tab', () => fireEvent.press(screen.getByText('Home'))],
    [
      'the background',
      services => act(() => services.appLifecycle.setState('background')),
    ],
  ])('is released on leaving for %s', async (_destination, leaveSounds) => {
    const services = await openSection('Sounds');
    await pressControl(/^Bell/, 'radio');
    leaveSounds(services);
    await flushUpdates();
    expect(services.soundPlayer.getLoadedSounds()).toEqual([]);
  });

  it('reports a sound that fails to load', async () => {
    const { soundPlayer } = await openSection('Sounds');
    soundPlayer.shouldFail = true;
    await pressControl('Play preview');
    expect(
      screen.getByText('Couldn’t play this sound. Try again.'),
    ).toBeOnTheScreen();
  });
});
