import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { AdBanner } from '../../services/Ads';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

const BANNER_WIDTH = 320;
const BANNER_HEIGHT = 50;

interface AdBannerViewProps {
  banner: AdBanner;
  onPress: () => void;
  /** Called when the image cannot be loaded. */
  onFailure: () => void;
}

/** Takes no space, touch or screen reader focus until its image has loaded. */
export function AdBannerView({
  banner,
  onPress,
  onFailure,
}: AdBannerViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  return (
    <View
      aria-hidden={!isImageLoaded}
      style={[
        styles.container,
        { borderColor: colors.border },
        !isImageLoaded && styles.loading,
      ]}
    >
      <AppPressable
        role="link"
        aria-label={t('ads.accessibilityLabel', { altText: banner.altText })}
        onPress={() => onPress()}
        style={styles.link}
      >
        <AppText
          variant="label"
          tone="textSecondary"
          maxFontScale={1.3}
          style={styles.label}
        >
          {t('ads.label')}
        </AppText>
        <View style={styles.imageFrame}>
          <Image
            testID="ad-image"
            source={{ uri: banner.imageUrl }}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            onLoad={() => setIsImageLoaded(true)}
            onError={() => onFailure()}
            style={styles.image}
          />
        </View>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding separates the link from the tab bar, against accidental taps.
  container: {
    borderTopWidth: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  // An image without a size is never requested on a phone, so it is laid out invisibly.
  loading: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'center',
  },
  label: { flexShrink: 0 },
  imageFrame: { flexShrink: 1, width: BANNER_WIDTH },
  image: {
    width: '100%',
    aspectRatio: BANNER_WIDTH / BANNER_HEIGHT,
    borderRadius: radii.small,
  },
});
