import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { TEST_PASSCODE } from '../../../dev/testPasscode';
import { TAB_ROLE } from '../../components/common/tabRoles';
import { flushUpdates } from '../../test-utils/advanceTimers';
import { enterPasscode } from '../../test-utils/enterPasscode';
import { saveGoal } from '../../test-utils/launchStores';
import {
  NEW_PASSCODE,
  submitWrongPasscodes,
  suspendApp,
  turnOnBiometricLock,
  turnOnLock,
  WRONG_PASSCODE,
} from '../../test-utils/lockFixtures';
import { pressControl, renderApp } from '../../test-utils/renderApp';

const queryHomeTab = () => screen.queryByRole(TAB_ROLE, { name: 'Home' });

async function renderUnlockedApp() {
  const services = await renderApp({ seedData: turnOnLock });
  await enterPasscode(TEST_PASSCODE);
  return services;
}

async function lockApp(services) {
  await act(() => suspendApp(services, 61_000));
  await flushUpdates();
}

it('mounts no screen before the keychain has answered', async () => {
  const services = createFakeServices();
  services.passcodeStorage.readPasscodeHash = () =>
    new Promise(() => undefined);
  await renderApp({ services });
  expect(screen.queryAllByText(/./, { includeHiddenElements: true })).toEqual(
    [],
  );
});

it('mounts nothing behind the lock at a launch', async () => {
  await renderApp({ seedData: turnOnLock });
  expect(
    screen.queryByText('Home', { includeHiddenElements: true }),
  ).toBeNull();
});

it('opens Home after a mistyped digit is deleted', async () => {
  await renderApp({ seedData: turnOnLock });
  await enterPasscode('9');
  await pressControl('Delete last digit');
  await enterPasscode(TEST_PASSCODE);
  expect(queryHomeTab()).toBeVisible();
});

it('announces the remaining tries after a wrong passcode', async () => {
  await renderApp({ seedData: turnOnLock });
  await enterPasscode(WRONG_PASSCODE);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Wrong passcode. 4 tries left before a short wait.',
  );
});

it('disables the digits during the wait', async () => {
  await renderApp({
    seedData: async app => {
      await turnOnLock(app);
      submitWrongPasscodes(app, 5);
    },
  });
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

it('offers a retry after a keychain read error', async () => {
  const { passcodeStorage } = await renderApp({
    seedData: async app => {
      await turnOnLock(app);
      app.services.passcodeStorage.shouldFail = true;
    },
  });
  passcodeStorage.shouldFail = false;
  await pressControl('Try again');
  expect(screen.getByText('Enter your passcode')).toBeVisible();
});

describe('after the app was in use', () => {
  it('hides it as soon as it is in the background', async () => {
    const { appLifecycle } = await renderUnlockedApp();
    act(() => appLifecycle.setState('background'));
    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  it('removes an open dialog until the unlock', async () => {
    const services = await renderUnlockedApp();
    await pressControl('Settings', TAB_ROLE);
    await pressControl('Delete all data');
    await lockApp(services);
    expect(
      screen.queryByText('Delete all data?', { includeHiddenElements: true }),
    ).toBeNull();
    await enterPasscode(TEST_PASSCODE);
    expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
  });

  it('speaks no announcement from behind the lock', async () => {
    const services = await renderUnlockedApp();
    await lockApp(services);
    services.storage.shouldFailWrites = true;
    await enterPasscode(WRONG_PASSCODE);
    expect(
      screen.getByText(/^Not saved yet/, { includeHiddenElements: true }),
    ).not.toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      expect.stringMatching(/^Not saved yet/),
    );
  });

  it('dismisses the keyboard', async () => {
    const services = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await lockApp(services);
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    dismissKeyboard.mockRestore();
  });

  it('stays locked after a widget tap', async () => {
    const services = await renderUnlockedApp();
    await lockApp(services);
    act(() => services.homeWidget.tapWidget());
    await flushUpdates();
    expect(queryHomeTab()).toBeNull();
  });

  it('does not navigate on the back button', async () => {
    const listeners = new Set();
    const addListener = jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      });
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    const services = await renderUnlockedApp();
    await pressControl('Settings', TAB_ROLE);
    await pressControl('Change passcode');
    await lockApp(services);
    // Android calls the latest listener first, until one returns true.
    act(() => void [...listeners].reverse().some(listener => listener()));
    await enterPasscode(TEST_PASSCODE);
    expect(screen.getByText('Enter your current passcode')).toBeVisible();
    addListener.mockRestore();
    exitApp.mockRestore();
  });
});

describe('after a cancelled biometric prompt', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      seedData: async app => {
        await turnOnBiometricLock(app);
        app.services.biometrics.shouldFail = true;
      },
    });
    services.biometrics.shouldFail = false;
  });

  it('unlocks through the Face ID key', async () => {
    await pressControl('Use Face ID');
    expect(queryHomeTab()).toBeVisible();
  });

  it('resets a forgotten passcode', async () => {
    await pressControl('Forgot passcode?');
    await pressControl('Reset passcode');
    await enterPasscode(NEW_PASSCODE + NEW_PASSCODE);
    services.biometrics.shouldFail = true;
    await lockApp(services);
    await enterPasscode(NEW_PASSCODE);
    expect(queryHomeTab()).toBeVisible();
  });
});

describe('with a forgotten passcode and no biometrics', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      seedData: app => {
        saveGoal(app, 'push-ups');
        return turnOnLock(app);
      },
    });
    await pressControl('Forgot passcode?');
    await pressControl('Delete all data');
  });

  it('opens the empty Home after a confirmed Delete all', async () => {
    await pressControl('Delete all');
    expect(
      screen.getByRole('button', { name: 'Add your first exercise' }),
    ).toBeVisible();
  });

  it('keeps the data on a cancel', async () => {
    await pressControl('Cancel');
    await enterPasscode(TEST_PASSCODE);
    expect(screen.getByText('Push-ups')).toBeVisible();
  });

  it('shows a failed Delete all on the Lock screen', async () => {
    services.storage.shouldFailWrites = true;
    await pressControl('Delete all');
    expect(screen.getByText(/^Couldn’t delete your data/)).toBeVisible();
    expect(queryHomeTab()).toBeNull();
  });
});
