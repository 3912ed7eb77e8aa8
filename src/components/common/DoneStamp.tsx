import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';

interface DoneStampProps {
  /** `small` is for a Home card, and `large` for the Counter's hero card. */
  size: 'small' | 'large';
}

export function DoneStamp({ size }: DoneStampProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const smallFontSize = useLayout().isNarrow ? 11 : 14;
  const isLarge = size === 'large';
  const color = isLarge ? colors.heroAccent : colors.accent;
  return (
    <View
      style={[
        styles.stamp,
        isLarge && styles.outerFrame,
        // An opaque fill keeps the text readable where the stamp overlaps the ring.
        isLarge && { backgroundColor: colors.heroGradient[1] },
        { borderColor: color },
      ]}
    >
      <View
        style={[
          styles.frame,
          isLarge && styles.largeFrame,
          { borderColor: color },
        ]}
      >
        <AppText
          variant="caption"
          weight="extraBold"
          fontSize={isLarge ? 32 : smallFontSize}
          maxFontScale={isLarge ? 1 : 1.3}
          color={color}
          numberOfLines={1}
          style={[styles.text, isLarge && styles.largeText]}
        >
          {t('common.doneStamp')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignSelf: 'center', transform: [{ rotate: '-9deg' }] },
  outerFrame: { padding: 2, borderWidth: 2, borderRadius: radii.small + 4 },
  frame: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radii.small,
  },
  largeFrame: { paddingLeft: spacing.xl, paddingRight: spacing.lg },
  text: { letterSpacing: 1.5, textTransform: 'uppercase' },
  largeText: { letterSpacing: 6 },
});
