import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createDevicePasscodeStorage } from '../devicePasscodeStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const passcodeStorage = createDevicePasscodeStorage();

it('reads the hash from the fixed service', async () => {
  getGenericPassword.mockResolvedValue({
    username: 'passcode',
    password: 'salt:hash',
  });

  expect(await passcodeStorage.readPasscodeHash()).toBe('salt:hash');
  expect(getGenericPassword).toHaveBeenLastCalledWith({
    service: 'app.tallybell.passcode',
  });
});

it('reads a missing item as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await passcodeStorage.readPasscodeHash()).toBeNull();
});

it('never reports a read error as a missing item', async () => {
  getGenericPassword.mockRejectedValue(new Error('keystore failure'));

  await expect(passcodeStorage.readPasscodeHash()).rejects.toThrow(
    'keystore failure',
  );
});

it('writes a device-only item with no access control', async () => {
  setGenericPassword.mockResolvedValue({ service: 'app.tallybell.passcode' });

  await passcodeStorage.writePasscodeHash('salt:hash');

  expect(setGenericPassword).toHaveBeenLastCalledWith('passcode', 'salt:hash', {
    service: 'app.tallybell.passcode',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
  });
});

it('rejects when the write resolves to false', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(passcodeStorage.writePasscodeHash('salt:hash')).rejects.toThrow(
    'failed to store',
  );
});

it('removes the item of the fixed service', async () => {
  await passcodeStorage.removePasscodeHash();

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'app.tallybell.passcode',
  });
});
