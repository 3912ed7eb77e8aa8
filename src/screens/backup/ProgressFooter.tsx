import type { ReactElement } from 'react';
import { OperationProgress } from '../../components/backup/OperationProgress';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

/** Not a sheet: iOS cannot present one while the system's file dialog opens or closes. */
export function ProgressFooter(): ReactElement | null {
  const { backupStore } = useStores();
  const { status, percentage, isCancelling, cancelOperation } = useStoreValue(
    backupStore,
    state => state,
  );
  if (status.type !== 'running') {
    return null;
  }
  return (
    <ScreenFooter>
      <OperationProgress
        operation={status.operation}
        percentage={percentage}
        isCancelling={isCancelling}
        onCancel={cancelOperation}
      />
    </ScreenFooter>
  );
}
