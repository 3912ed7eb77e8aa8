import { NativeModules } from 'react-native';

// Under Jest, TurboModuleRegistry resolves a module name through NativeModules.
const setCoverEnabled = jest.fn();
NativeModules.AppSwitcherCover = { setCoverEnabled };
const { createDeviceAppSwitcherCover } = jest.requireActual(
  '../deviceAppSwitcherCover',
);

it.each([true, false])('passes %s to the native module', isEnabled => {
  createDeviceAppSwitcherCover().setCoverEnabled(isEnabled);

  expect(setCoverEnabled).toHaveBeenLastCalledWith(isEnabled);
});
