import type { TextStyle } from 'react-native';
import { createTextStyle, type TextOptions } from '../theme/typography';
import { useFontScale } from './useFontScale';
import { useLanguage } from './useLanguage';

/** The style already includes the system text size: use it with `allowFontScaling={false}`. */
export function useTextStyle(options: TextOptions): TextStyle {
  return createTextStyle(options, useLanguage(), useFontScale());
}
