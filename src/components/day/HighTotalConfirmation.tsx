import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface HighTotalConfirmationProps {
  /** The new total with its unit. */
  amount: string;
  isSaving: boolean;
  onConfirm: () => void;
  onEdit: () => void;
}

export function HighTotalConfirmation({
  amount,
  isSaving,
  onConfirm,
  onEdit,
}: HighTotalConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const title = t('day.correction.confirmTitle', { amount });
  const message = t('day.correction.confirmMessage');
  useAnnouncement(`${title} ${message}`);
  return (
    <View style={styles.column}>
      <View role="alert" style={styles.texts}>
        <AppText variant="value" align="center" maxFontScale={1.2}>
          {title}
        </AppText>
        <AppText tone="textSecondary" align="center" maxFontScale={1.5}>
          {message}
        </AppText>
      </View>
      <Button
        label={t('day.correction.confirm')}
        isDisabled={isSaving}
        onPress={onConfirm}
      />
      {/* This button takes the position of Save, so that a double press cannot confirm. */}
      <Button
        label={t('day.correction.edit')}
        variant="secondary"
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  texts: { gap: spacing.xs, paddingVertical: spacing.md },
});
