import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { PasscodeStorage } from '../PasscodeStorage';

/** Identifies the stored item: a different value would turn every existing lock off. */
const SERVICE = 'app.tallybell.passcode';
const ACCOUNT_NAME = 'passcode';

export function createDevicePasscodeStorage(): PasscodeStorage {
  return {
    readPasscodeHash: async () => {
      // A missing item resolves to false, and an error rejects.
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    writePasscodeHash: async passcodeHash => {
      // There is no `accessControl`: it would show a biometric prompt on every read.
      const result = await setGenericPassword(ACCOUNT_NAME, passcodeHash, {
        service: SERVICE,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`failed to store the keychain item ${SERVICE}`);
      }
    },
    removePasscodeHash: async () => {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
