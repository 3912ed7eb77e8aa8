import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { QuoteId } from '../../data/quotes';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { applyOpacity } from '../../theme/tint';
import { QUOTE_LINE_PADDING, QuoteLine } from './QuoteLine';
import { formatSingleLineQuote } from './quoteText';

/** Wider than the mounted quotes at the largest text size, so that none wraps. */
const TRACK_WIDTH = 3_200;

interface QuoteMarqueeProps {
  quoteIds: readonly QuoteId[];
  /** The total width of the quotes that have scrolled out and unmounted. */
  leadingWidth: number;
  scrollOffset: SharedValue<number>;
  onQuoteLayout: (quoteId: QuoteId, width: number) => void;
}

export function QuoteMarquee({
  quoteIds,
  leadingWidth,
  scrollOffset,
  onQuoteLayout,
}: QuoteMarqueeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { GradientView } = useServices();
  const fadeColors = [applyOpacity(colors.card, 0), colors.card];
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));

  return (
    <View aria-hidden style={styles.viewport}>
      <Animated.View
        style={[styles.track, { left: leadingWidth }, scrollStyle]}
      >
        {quoteIds.map(quoteId => (
          <View
            key={quoteId}
            testID="marquee-quote"
            onLayout={event =>
              onQuoteLayout(quoteId, event.nativeEvent.layout.width)
            }
            style={styles.quote}
          >
            <QuoteLine text={formatSingleLineQuote(t, quoteId)} />
            <QuoteLine text="·" />
          </View>
        ))}
      </Animated.View>
      <View style={[styles.fade, styles.leftFade]}>
        <GradientView colors={fadeColors} angle={270} />
      </View>
      <View style={[styles.fade, styles.rightFade]}>
        <GradientView colors={fadeColors} angle={90} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  track: { flexDirection: 'row', width: TRACK_WIDTH },
  quote: { flexDirection: 'row' },
  fade: { position: 'absolute', top: 0, bottom: 0 },
  leftFade: { left: 0, width: QUOTE_LINE_PADDING },
  rightFade: { right: 0, width: spacing.xxl },
});
