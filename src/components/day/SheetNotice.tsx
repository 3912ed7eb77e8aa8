import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { getTint } from '../../theme/tint';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface SheetNoticeProps {
  message: string;
  onUndo?: () => void;
}

/** Confirms an action inside a sheet, where a toast would be drawn under the modal. */
export function SheetNotice({
  message,
  onUndo,
}: SheetNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: getTint(colors.accent, colors.card) },
      ]}
    >
      <Check color={colors.accent} size={18} />
      <AppText
        role="alert"
        variant="caption"
        fontSize={14}
        maxFontScale={1.3}
        style={styles.message}
      >
        {message}
      </AppText>
      {onUndo && (
        <Button
          label={t('common.undo')}
          variant="text"
          size="medium"
          onPress={onUndo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
    borderRadius: radii.control,
  },
  message: {
    flex: 1,
    marginLeft: spacing.sm,
    marginRight: spacing.xs,
    marginVertical: spacing.sm,
  },
});
