import ReactNativeBiometrics, {
  type BiometryType as NativeBiometryType,
} from 'react-native-biometrics';
import type { Biometrics, BiometryType } from '../Biometrics';

const BIOMETRY_TYPES: Record<NativeBiometryType, BiometryType> = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'generic',
};

export function createDeviceBiometrics(): Biometrics {
  // The fallback is the app's passcode, never the device's.
  const biometrics = new ReactNativeBiometrics({
    allowDeviceCredentials: false,
  });
  return {
    getBiometryType: async () => {
      const { available, biometryType } = await biometrics.isSensorAvailable();
      return available && biometryType ? BIOMETRY_TYPES[biometryType] : null;
    },
    authenticateUser: async ({ message, cancelLabel }) => {
      try {
        const { success } = await biometrics.simplePrompt({
          promptMessage: message,
          cancelButtonText: cancelLabel,
        });
        // A cancel resolves, with `success: false`.
        return success;
      } catch {
        // Repeated mismatches, a sensor lockout and a system cancel reject.
        return false;
      }
    },
  };
}
