import type { AppSwitcherCover } from '../AppSwitcherCover';
import { NativeAppSwitcherCover } from './specs/NativeAppSwitcherCover';

export function createDeviceAppSwitcherCover(): AppSwitcherCover {
  return {
    setCoverEnabled: isEnabled =>
      NativeAppSwitcherCover.setCoverEnabled(isEnabled),
  };
}
