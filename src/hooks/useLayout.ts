import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const TWO_PANE_MIN_WIDTH = 720;
/** Keeps a phone in landscape at one pane. */
const TWO_PANE_MIN_HEIGHT = 500;
const REGULAR_MIN_WIDTH = 360;
const REGULAR_MIN_HEIGHT = 640;
const LARGE_TEXT_MIN_FONT_SCALE = 1.3;

interface Layout {
  /** The window's size in dp. */
  width: number;
  height: number;
  isTwoPane: boolean;
  isLandscape: boolean;
  /** The window is narrow or low: a small phone, or any phone in landscape. */
  isCompact: boolean;
  /** A small phone in portrait, or a slim split view. */
  isNarrow: boolean;
  /** A phone in landscape, where a column should become a row. */
  isCompactLandscape: boolean;
  /** Text is enlarged so much that a row of texts should become a column. */
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isLandscape = width > height;
  const isNarrow = width < REGULAR_MIN_WIDTH;
  const isCompact = isNarrow || height < REGULAR_MIN_HEIGHT;
  return {
    width,
    height,
    isTwoPane: width >= TWO_PANE_MIN_WIDTH && height >= TWO_PANE_MIN_HEIGHT,
    isLandscape,
    isCompact,
    isNarrow,
    isCompactLandscape: isCompact && isLandscape,
    isLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
  };
}
