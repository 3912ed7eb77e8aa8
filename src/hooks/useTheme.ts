import { useContext } from 'react';
import { ThemeContext } from '../theme/ThemeProvider';
import type { Theme } from '../theme/themes';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
