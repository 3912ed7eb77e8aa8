import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { AppModal, type ModalProps } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ModalScrollView } from './ModalScrollView';

interface ConfirmDialogProps extends ModalProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Must also hide the dialog: `onClose` is called only for a cancel. */
  onConfirm: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  ...modalProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <AppModal {...modalProps} position="center">
      <Card
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { marginBottom: insets.bottom + spacing.lg }]}
      >
        <ModalScrollView contentContainerStyle={styles.texts}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText tone="textSecondary" maxFontScale={1.6}>
            {message}
          </AppText>
        </ModalScrollView>
        <View style={styles.buttons}>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            size="medium"
            onPress={modalProps.onClose}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            size="medium"
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </Card>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    gap: spacing.xl,
    width: '88%',
    maxWidth: 400,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  texts: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
