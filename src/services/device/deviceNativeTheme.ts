import { Appearance } from 'react-native';
import type { NativeTheme } from '../NativeTheme';

export function createDeviceNativeTheme(): NativeTheme {
  return {
    setTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
