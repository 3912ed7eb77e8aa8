import { createContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemePreference } from '../domain/settings';
import { ReducedMotionProvider } from './ReducedMotionProvider';
import { darkTheme, lightTheme } from './themes';

export const ThemeContext = createContext(darkTheme);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const colorScheme = preference === 'system' ? systemColorScheme : preference;
  return (
    <ThemeContext value={colorScheme === 'light' ? lightTheme : darkTheme}>
      <ReducedMotionProvider>{children}</ReducedMotionProvider>
    </ThemeContext>
  );
}
