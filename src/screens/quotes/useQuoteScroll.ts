import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getQuoteId, type QuoteId } from '../../data/quotes';

/** Enough to fill the widest board while the first quote scrolls out. */
const MOUNTED_QUOTE_COUNT = 4;
const HOLD_DURATION_MS = 2_000;
const SCROLL_MS_PER_DP = 22;
/** With less of its width left on the board, a quote is no longer the one being read. */
const MIN_READABLE_WIDTH = 130;

interface QuoteScroll {
  firstQuoteId: QuoteId;
  mountedQuoteIds: QuoteId[];
  leadingWidth: number;
  scrollOffset: SharedValue<number>;
  setQuoteWidth: (quoteId: QuoteId, width: number) => void;
  getVisibleQuoteId: () => QuoteId;
}

/**
 * Holds each quote at the board's start, scrolls it out on the UI thread and
 * then unmounts it. The offset never resets: a reset could reach the screen in
 * another frame than the render that removes the quote.
 */
export function useQuoteScroll(
  startIndex: number,
  isEnabled: boolean,
): QuoteScroll {
  const scrollOffset = useSharedValue(0);
  const [{ scrolledCount, leadingWidth }, setPosition] = useState({
    scrolledCount: 0,
    leadingWidth: 0,
  });
  const [quoteWidths, setQuoteWidths] = useState<
    Partial<Record<QuoteId, number>>
  >({});
  const firstIndex = startIndex + scrolledCount;
  const firstQuoteId = getQuoteId(firstIndex);
  const firstWidth = quoteWidths[firstQuoteId] ?? 0;
  const endOffset = leadingWidth + firstWidth;

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || firstWidth === 0) {
        return undefined;
      }
      const nextPosition = {
        scrolledCount: scrolledCount + 1,
        leadingWidth: endOffset,
      };
      const timeoutId = setTimeout(() => {
        const duration =
          Math.abs(endOffset - scrollOffset.get()) * SCROLL_MS_PER_DP;
        scrollOffset.set(
          withTiming(
            endOffset,
            {
              duration,
              easing: Easing.bezier(0.2, 0, 0.8, 1),
              // `isEnabled` follows the current setting, and Reanimated the one at launch.
              reduceMotion: ReduceMotion.Never,
            },
            isFinished => {
              if (isFinished) {
                scheduleOnRN(setPosition, nextPosition);
              }
            },
          ),
        );
      }, HOLD_DURATION_MS);
      return () => {
        clearTimeout(timeoutId);
        cancelAnimation(scrollOffset);
      };
    }, [endOffset, firstWidth, isEnabled, scrolledCount, scrollOffset]),
  );

  return {
    firstQuoteId,
    mountedQuoteIds: Array.from({ length: MOUNTED_QUOTE_COUNT }, (_, index) =>
      getQuoteId(firstIndex + index),
    ),
    leadingWidth,
    scrollOffset,
    setQuoteWidth: (quoteId, width) =>
      setQuoteWidths(widths => ({ ...widths, [quoteId]: width })),
    getVisibleQuoteId: () =>
      endOffset - scrollOffset.get() <
      Math.min(MIN_READABLE_WIDTH, firstWidth / 2)
        ? getQuoteId(firstIndex + 1)
        : firstQuoteId,
  };
}
