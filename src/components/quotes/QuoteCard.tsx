import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import {
  GRADIENT_ANGLE,
  quoteCardColors,
  type QuoteCardColorId,
} from '../../theme/gradients';
import { createTextStyle } from '../../theme/typography';
import { AppIcon } from '../artwork/AppIcon';

export const QUOTE_IMAGE_SIZE = { widthPx: 1080, heightPx: 1350 };
export const QUOTE_ASPECT_RATIO =
  QUOTE_IMAGE_SIZE.widthPx / QUOTE_IMAGE_SIZE.heightPx;

/** The card width at which the sizes below apply. */
const BASE_WIDTH = 360;
const MAX_LARGE_QUOTE_LENGTH = 44;

export interface QuoteCardProps {
  /** The view to capture. */
  ref: Ref<View>;
  text: string;
  colorId: QuoteCardColorId;
  width: number;
}

function getQuoteFontSize(text: string): number {
  if (text.includes('\n')) {
    // Fits a line of ten full-width characters.
    return 29;
  }
  return text.length > MAX_LARGE_QUOTE_LENGTH ? 33 : 38;
}

/** The shared image: opaque, square-cornered and independent of the theme and the system text size. */
export function QuoteCard({
  ref,
  text,
  colorId,
  width,
}: QuoteCardProps): ReactElement {
  const { t } = useTranslation();
  const { GradientView } = useServices();
  const colors = quoteCardColors[colorId];
  const scale = width / BASE_WIDTH;
  // AppText would follow a system text size below 100%.
  const quoteStyle = createTextStyle(
    { variant: 'display', fontSize: getQuoteFontSize(text) * scale },
    useLanguage(),
    1,
  );
  const brandStyle = createTextStyle(
    { variant: 'name', fontSize: 16 * scale },
    'en',
    1,
  );
  const cardStyle = {
    width,
    height: width / QUOTE_ASPECT_RATIO,
    padding: 28 * scale,
    backgroundColor: colors.gradient[0],
  };

  return (
    <View
      ref={ref}
      collapsable={false}
      testID="quote-card"
      style={[styles.card, cardStyle]}
    >
      <GradientView colors={colors.gradient} angle={GRADIENT_ANGLE} />
      <View>
        <Quote color={colors.accent} size={40 * scale} />
      </View>
      <Text
        testID="quote-card-text"
        allowFontScaling={false}
        style={[quoteStyle, { color: colors.text }]}
      >
        {text}
      </Text>
      <View style={[styles.brand, { gap: 10 * scale }]}>
        <AppIcon size={36 * scale} />
        <Text
          allowFontScaling={false}
          style={[brandStyle, { color: colors.text }]}
        >
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  brand: { flexDirection: 'row', alignItems: 'center' },
});
