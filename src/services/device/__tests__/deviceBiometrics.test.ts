import { NativeModules } from 'react-native';

const nativeModule = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
// The library reads its native module on import.
NativeModules.ReactNativeBiometrics = nativeModule;
const { createDeviceBiometrics } = jest.requireActual('../deviceBiometrics');

const PROMPT = { message: 'Unlock Tallybell', cancelLabel: 'Use passcode' };

it.each([
  [{ available: true, biometryType: 'FaceID' }, 'faceId'],
  [{ available: true, biometryType: 'TouchID' }, 'touchId'],
  [{ available: true, biometryType: 'Biometrics' }, 'generic'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
])('reports the sensor %j as %p', async (sensor, expectedType) => {
  nativeModule.isSensorAvailable.mockResolvedValue(sensor);

  expect(await createDeviceBiometrics().getBiometryType()).toBe(expectedType);
});

it("prompts without the device's passcode as a fallback", async () => {
  nativeModule.simplePrompt.mockResolvedValue({ success: true });

  expect(await createDeviceBiometrics().authenticateUser(PROMPT)).toBe(true);
  expect(nativeModule.simplePrompt.mock.lastCall[0]).toMatchObject({
    allowDeviceCredentials: false,
    promptMessage: 'Unlock Tallybell',
    cancelButtonText: 'Use passcode',
  });
});

it('resolves to false on a cancel', async () => {
  nativeModule.simplePrompt.mockResolvedValue({
    success: false,
    error: 'User cancellation',
  });

  expect(await createDeviceBiometrics().authenticateUser(PROMPT)).toBe(false);
});

it('resolves to false on a sensor lockout', async () => {
  nativeModule.simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await createDeviceBiometrics().authenticateUser(PROMPT)).toBe(false);
});
