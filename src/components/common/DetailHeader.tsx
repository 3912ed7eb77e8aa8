import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { HeaderActions } from './HeaderActions';
import { IconButton } from './IconButton';

/** The header does not scroll, so large text must leave room for the content. */
const MAX_HEADER_FONT_SCALE = 1.2;

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  /** Omit it in a detail pane, which has no back button. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function DetailHeader({
  title,
  subtitle,
  onBack,
  actions,
}: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        <AppText
          variant="heading"
          role="heading"
          fontSize={isNarrow ? 17 : undefined}
          maxFontScale={MAX_HEADER_FONT_SCALE}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            tone="textSecondary"
            fontSize={isNarrow ? 12 : undefined}
            maxFontScale={MAX_HEADER_FONT_SCALE}
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <HeaderActions>{actions}</HeaderActions>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  narrowHeader: { gap: spacing.sm },
  titles: { flex: 1, minHeight: sizes.control, justifyContent: 'center' },
});
