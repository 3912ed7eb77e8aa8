import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { TEST_PASSCODE } from '../../../dev/testPasscode';
import { TAB_ROLE } from '../../components/common/tabRoles';
import { matchesPasscodeHash } from '../../domain/passcodeHash';
import { enterPasscode } from '../../test-utils/enterPasscode';
import {
  NEW_PASSCODE,
  turnOnLock,
  WRONG_PASSCODE,
} from '../../test-utils/lockFixtures';
import { pressControl, renderApp } from '../../test-utils/renderApp';

const querySwitch = name => screen.queryByRole('switch', { name });

async function openSetup() {
  const services = await renderApp();
  await pressControl('Settings', TAB_ROLE);
  await pressControl('App lock', 'switch');
  return services;
}

async function openSettingsWithLock(biometryType = 'faceId') {
  const services = createFakeServices();
  services.biometrics.biometryType = biometryType;
  await renderApp({ services, seedData: turnOnLock });
  await enterPasscode(TEST_PASSCODE);
  await pressControl('Settings', TAB_ROLE);
  return services;
}

it('turns the lock on after a confirmed passcode', async () => {
  await openSetup();
  await enterPasscode(TEST_PASSCODE + TEST_PASSCODE);
  expect(querySwitch('App lock')).toBeChecked();
});

it('warns about a forgotten passcode during setup', async () => {
  await openSetup();
  expect(screen.getByText(/only way back in is to delete all/)).toBeVisible();
});

it('starts again when the confirmation differs', async () => {
  const { passcodeStorage } = await openSetup();
  await enterPasscode(TEST_PASSCODE + WRONG_PASSCODE);
  expect(
    screen.getByText('The passcodes didn’t match. Start again.'),
  ).toBeVisible();
  expect(passcodeStorage.passcodeHash).toBeNull();
});

it('allows another attempt after a keychain write failure', async () => {
  const { passcodeStorage } = await openSetup();
  passcodeStorage.shouldFail = true;
  await enterPasscode(TEST_PASSCODE + TEST_PASSCODE);
  expect(screen.getByText(/^Couldn’t save the change/)).toBeVisible();
  passcodeStorage.shouldFail = false;
  await enterPasscode(TEST_PASSCODE + TEST_PASSCODE);
  expect(querySwitch('App lock')).toBeChecked();
});

it('changes the passcode after the current one', async () => {
  const { passcodeStorage } = await openSettingsWithLock();
  await pressControl('Change passcode');
  await enterPasscode(TEST_PASSCODE + NEW_PASSCODE + NEW_PASSCODE);
  expect(matchesPasscodeHash(NEW_PASSCODE, passcodeStorage.passcodeHash)).toBe(
    true,
  );
});

it('turns the lock off after the current passcode', async () => {
  await openSettingsWithLock();
  await pressControl('App lock', 'switch');
  await enterPasscode(TEST_PASSCODE);
  expect(querySwitch('App lock')).not.toBeChecked();
});

it('counts wrong passcodes of both flows toward one wait', async () => {
  await openSettingsWithLock();
  await pressControl('Change passcode');
  await enterPasscode(WRONG_PASSCODE.repeat(3));
  await pressControl('Back');
  await pressControl('App lock', 'switch');
  await enterPasscode(WRONG_PASSCODE.repeat(2));
  expect(screen.getByText('Too many tries. Try again in 30 s.')).toBeVisible();
});

it.each([
  ['Face ID', 'faceId'],
  ['Touch ID', 'touchId'],
  ['Biometrics', 'generic'],
])('turns on the switch named %s', async (expectedName, biometryType) => {
  await openSettingsWithLock(biometryType);
  await pressControl(expectedName, 'switch');
  expect(querySwitch(expectedName)).toBeChecked();
});

it('hides the biometrics switch without a sensor', async () => {
  await openSettingsWithLock(null);
  expect(querySwitch(/ID$|Biometrics/)).toBeNull();
});
