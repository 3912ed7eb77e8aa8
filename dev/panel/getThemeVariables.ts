import type { CSSProperties } from 'react';
import { darkColors, lightColors } from '../../src/theme/colors';

export type ColorScheme = 'dark' | 'light';

/** The app's colours, as the CSS variables that the panel's style sheets use. */
export function getThemeVariables(colorScheme: ColorScheme): CSSProperties {
  const colors = colorScheme === 'dark' ? darkColors : lightColors;
  const variables = {
    ...colors.categories,
    accent: colors.accent,
    background: colors.background,
    border: colors.border,
    card: colors.card,
    raised: colors.raised,
    text: colors.text,
    track: colors.track,
    'secondary-text': colors.textSecondary,
    'hero-gradient': `linear-gradient(135deg, ${colors.heroGradient.join(', ')})`,
  };
  return Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [`--${name}`, value]),
  );
}
