import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BackupOperation } from '../../domain/backup';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

/** The card does not scroll. */
const MAX_CARD_FONT_SCALE = 1.4;

interface OperationProgressProps {
  operation: BackupOperation;
  percentage: number;
  isCancelling: boolean;
  onCancel: () => void;
}

export function OperationProgress({
  operation,
  percentage,
  isCancelling,
  onCancel,
}: OperationProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const label = t(`backup.progress.${operation}`);
  useAnnouncement(label);
  return (
    <Card isSelected style={styles.card}>
      <View style={styles.row}>
        <AppText
          variant="name"
          maxFontScale={MAX_CARD_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        <AppText
          variant="name"
          tone="accent"
          isFigure
          maxFontScale={MAX_CARD_FONT_SCALE}
        >
          {formatPercent(percentage)}
        </AppText>
      </View>
      <ProgressBar fraction={percentage / 100} label={label} />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        size="medium"
        isDisabled={isCancelling}
        onPress={onCancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
