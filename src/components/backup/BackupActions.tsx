import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HistoryOverview } from '../../domain/backup';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { BackupHeroCard } from './BackupHeroCard';

interface BackupActionsProps {
  /** `null` while the history is loading. */
  overview: HistoryOverview | null;
  isDisabled: boolean;
  onSaveBackup: () => void;
  onPickBackup: () => void;
  onExportCsv: () => void;
}

export function BackupActions({
  overview,
  isDisabled,
  onSaveBackup,
  onPickBackup,
  onExportCsv,
}: BackupActionsProps): ReactElement {
  const { t } = useTranslation();
  const isHistoryEmpty = overview?.activeDayCount === 0;
  return (
    <ScrollContent>
      <BackupHeroCard
        overview={overview}
        isDisabled={isDisabled}
        onSave={onSaveBackup}
      />
      <ListGroup label={t('backup.restore.group')}>
        <ListRow
          icon={ArchiveRestore}
          label={t('backup.restore.row')}
          description={t('backup.restore.description')}
          isDisabled={isDisabled}
          onPress={onPickBackup}
        />
      </ListGroup>
      <ListGroup label={t('backup.csv.group')}>
        <ListRow
          icon={FileSpreadsheet}
          label={t('backup.csv.row')}
          description={t(
            isHistoryEmpty
              ? 'backup.csv.unavailable'
              : 'backup.csv.description',
          )}
          isDisabled={isDisabled || isHistoryEmpty || !overview}
          onPress={onExportCsv}
        />
      </ListGroup>
      <AppText variant="caption" tone="textSecondary" style={styles.note}>
        {t('backup.privacyNote')}
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.xs },
});
