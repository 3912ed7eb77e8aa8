import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { getTint } from '../../theme/tint';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface StorageErrorBannerProps {
  message: string;
  onRetry: () => void;
}

/** Takes its own space above the screens, so that it never covers the Counter. */
export function StorageErrorBanner({
  message,
  onRetry,
}: StorageErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isLargeText, isNarrow } = useLayout();
  useAnnouncement(message);
  return (
    <View
      style={{
        backgroundColor: getTint(colors.danger, colors.background),
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View style={styles.row}>
        <TriangleAlert color={colors.danger} size={20} />
        <AppText
          role="alert"
          variant="caption"
          maxFontScale={1.3}
          style={styles.message}
        >
          {message}
        </AppText>
        {isLargeText || isNarrow ? (
          <IconButton
            icon={RotateCw}
            label={t('common.retry')}
            onPress={onRetry}
          />
        ) : (
          <Button
            label={t('common.retry')}
            size="small"
            variant="secondary"
            onPress={onRetry}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
