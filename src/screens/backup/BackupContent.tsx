import type { ReactElement } from 'react';
import { BackupActions } from '../../components/backup/BackupActions';
import { OperationFailure } from '../../components/backup/OperationFailure';
import { RestoreConfirmation } from '../../components/backup/RestoreConfirmation';
import { getLocalTime } from '../../domain/localTime';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useDeviceOverview } from './useDeviceOverview';

export function BackupContent(): ReactElement {
  const { clock } = useServices();
  const { backupStore } = useStores();
  const status = useStoreValue(backupStore, state => state.status);
  const deviceOverview = useDeviceOverview();
  const {
    exportBackup,
    exportCsv,
    pickBackup,
    confirmRestore,
    cancelOperation,
  } = backupStore.getState();

  if (status.type === 'confirming') {
    const { createdAt, overview } = status.backup.contents;
    return (
      <RestoreConfirmation
        createdDate={getLocalTime(createdAt, clock.getTimeZone()).localDate}
        backupOverview={overview}
        deviceOverview={deviceOverview}
        onConfirm={() => void confirmRestore()}
        onCancel={cancelOperation}
      />
    );
  }

  if (status.type === 'failed') {
    const retryOperation = {
      backup: exportBackup,
      csv: exportCsv,
      validation: pickBackup,
      restore: pickBackup,
    }[status.operation];
    return (
      <OperationFailure
        operation={status.operation}
        failure={status.failure}
        onRetry={() => void retryOperation()}
        onClose={cancelOperation}
      />
    );
  }

  return (
    <BackupActions
      overview={deviceOverview}
      isDisabled={status.type === 'running'}
      onSaveBackup={() => void exportBackup()}
      onPickBackup={() => void pickBackup()}
      onExportCsv={() => void exportCsv()}
    />
  );
}
