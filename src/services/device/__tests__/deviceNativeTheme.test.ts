import { Appearance } from 'react-native';
import { createDeviceNativeTheme } from '../deviceNativeTheme';

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies the theme %s as the color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createDeviceNativeTheme().setTheme(theme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
