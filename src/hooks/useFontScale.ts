import { useSyncExternalStore } from 'react';
import { MAX_FONT_SCALE } from '../theme/typography';
import { useServices } from './useServices';

/** The system text size, where 1 is the default, limited to `maxFontScale`. */
export function useFontScale(maxFontScale = MAX_FONT_SCALE): number {
  const { textSize } = useServices();
  const fontScale = useSyncExternalStore(
    textSize.subscribe,
    textSize.getFontScale,
  );
  return Math.min(fontScale, maxFontScale);
}
