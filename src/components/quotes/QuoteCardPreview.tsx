import { useState, type ReactElement } from 'react';
import {
  PixelRatio,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import {
  QUOTE_ASPECT_RATIO,
  QUOTE_IMAGE_SIZE,
  QuoteCard,
  type QuoteCardProps,
} from './QuoteCard';

/**
 * Lays the card out at the image's pixel size and scales only its display, so
 * that the capture is equally sharp in any window. It shrinks to fit a column.
 */
export function QuoteCardPreview({
  width: maxWidth,
  ...cardProps
}: QuoteCardProps): ReactElement {
  const { colors } = useTheme();
  const maxHeight = maxWidth / QUOTE_ASPECT_RATIO;
  const [height, setHeight] = useState(maxHeight);
  const width = height * QUOTE_ASPECT_RATIO;
  const cardWidth = QUOTE_IMAGE_SIZE.widthPx / PixelRatio.get();
  const scaleStyle = {
    left: (width - cardWidth) / 2,
    top: (height - cardWidth / QUOTE_ASPECT_RATIO) / 2,
    width: cardWidth,
    transform: [{ scale: width / cardWidth }],
  };

  function handleLayout(event: LayoutChangeEvent): void {
    setHeight(event.nativeEvent.layout.height);
  }

  return (
    <View onLayout={handleLayout} style={[styles.area, { height: maxHeight }]}>
      <View
        style={[
          styles.frame,
          { width, height, boxShadow: `0 6px 20px ${colors.shadow}` },
        ]}
      >
        <View style={[styles.scaledCard, scaleStyle]}>
          <QuoteCard {...cardProps} width={cardWidth} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1, alignItems: 'center' },
  frame: { borderRadius: radii.card, overflow: 'hidden' },
  scaledCard: { position: 'absolute' },
});
