import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageErrorBanner } from '../../components/shell/StorageErrorBanner';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

export function StorageStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { storageStatusStore } = useStores();
  const hasWriteError = useStoreValue(
    storageStatusStore,
    state => state.hasWriteError,
  );
  const hasReadError = useStoreValue(
    storageStatusStore,
    state => state.hasReadError,
  );
  if (!hasWriteError && !hasReadError) {
    return null;
  }
  return (
    <StorageErrorBanner
      message={t(hasWriteError ? 'app.writeError' : 'app.readError')}
      onRetry={storageStatusStore.getState().retryNow}
    />
  );
}
