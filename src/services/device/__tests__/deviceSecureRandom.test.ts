import { TurboModuleRegistry } from 'react-native';

it('draws bytes from the native generator in an engine without crypto', () => {
  Object.defineProperty(global, 'crypto', { value: undefined, writable: true });
  // React Native sets this global. Without it, the library assumes a remote debugger.
  global.RN$Bridgeless = true;
  const getRandomBase64 = jest.fn(() => 'AQID');
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getRandomBase64 });
  const { createDeviceSecureRandom } = jest.requireActual(
    '../deviceSecureRandom',
  );

  expect([...createDeviceSecureRandom().getRandomBytes(3)]).toEqual([1, 2, 3]);
  expect(getRandomBase64).toHaveBeenCalledWith(3);
});
