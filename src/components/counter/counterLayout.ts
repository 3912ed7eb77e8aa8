import { clampNumber } from '../../domain/numbers';

/** In dp from the card's top-left corner. */
export interface TouchPoint {
  x: number;
  y: number;
}

interface CounterLayout {
  /** On a phone in landscape, the ring is beside the other content instead of between it. */
  isRow: boolean;
  bannerHeight: number;
  ringSize: number;
  barbellWidth: number;
  maxFontScale: number;
}

const MAX_ROW_HEIGHT = 400;
const MAX_RING_SIZE = 440;
const MIN_RING_SIZE = 110;
const MAX_BARBELL_WIDTH = 460;
const BARBELL_ASPECT_RATIO = 0.3;
const CARD_PADDING = 20;
/** The set line and the hint, with their margins. */
const TEXT_HEIGHT = 104;
const COMPACT_TEXT_HEIGHT = 62;
/** The card does not scroll, and the count matters more than its captions. */
const MAX_TEXT_SCALE = 1.3;
const MAX_COMPACT_HEIGHT = 480;

/** Gives the ring all the room that the card's other content leaves. */
export function calculateCounterLayout(
  width: number,
  height: number,
  fontScale: number,
): CounterLayout {
  if (height < MAX_ROW_HEIGHT && width > height * 1.3) {
    const ringSize = Math.min(height - 2 * CARD_PADDING, width * 0.4);
    return {
      isRow: true,
      maxFontScale: 1,
      bannerHeight: 56,
      ringSize,
      barbellWidth: Math.min(width - ringSize - 4 * CARD_PADDING, height),
    };
  }
  const isCompact = height < MAX_COMPACT_HEIGHT;
  const maxFontScale = isCompact ? 1 : MAX_TEXT_SCALE;
  const textHeight = isCompact
    ? COMPACT_TEXT_HEIGHT
    : TEXT_HEIGHT * Math.min(fontScale, maxFontScale);
  const bannerHeight = clampNumber(height * 0.14, 56, 88);
  const barbellWidth = Math.min(
    width - 2 * CARD_PADDING,
    height * 0.52,
    MAX_BARBELL_WIDTH,
  );
  const freeHeight =
    height * 0.96 -
    bannerHeight -
    barbellWidth * BARBELL_ASPECT_RATIO -
    textHeight;
  const ringSize = Math.round(
    clampNumber(
      Math.min(width * 0.8, freeHeight),
      MIN_RING_SIZE,
      MAX_RING_SIZE,
    ),
  );
  return { isRow: false, bannerHeight, ringSize, barbellWidth, maxFontScale };
}
