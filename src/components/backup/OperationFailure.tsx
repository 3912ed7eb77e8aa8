import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_BACKUP_MEGABYTES,
  type BackupFailure,
  type BackupOperation,
} from '../../domain/backup';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { getTint } from '../../theme/tint';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

interface OperationFailureProps {
  operation: BackupOperation;
  failure: BackupFailure;
  onRetry: () => void;
  onClose: () => void;
}

export function OperationFailure({
  operation,
  failure: { reason, lineNumber },
  onRetry,
  onClose,
}: OperationFailureProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isExport = operation === 'backup' || operation === 'csv';
  const backgroundColor = getTint(colors.danger, colors.card);
  const message = t(`backup.failures.${reason}`, {
    lineNumber,
    megabytes: MAX_BACKUP_MEGABYTES,
  });
  useAnnouncement(message);
  return (
    <ScrollContent>
      <EmptyState
        artwork={
          <View style={[styles.iconDisc, { backgroundColor }]}>
            <FileX color={colors.danger} size={40} />
          </View>
        }
        title={t(`backup.failureTitles.${operation}`)}
        message={message}
        action={{
          label: t(isExport ? 'common.retry' : 'backup.chooseFile'),
          onPress: onRetry,
        }}
        footnote={t('backup.unchanged')}
      />
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  iconDisc: {
    padding: spacing.xxl,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
});
