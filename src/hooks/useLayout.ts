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
  /** Text is enlarged so much that a row of texts should become a column. */
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  return {
    width,
    height,
    isTwoPane: width >= TWO_PANE_MIN_WIDTH && height >= TWO_PANE_MIN_HEIGHT,
    isLandscape: width > height,
    isCompact: width < REGULAR_MIN_WIDTH || height < REGULAR_MIN_HEIGHT,
    isLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
  };
}
