import type { ReactElement } from 'react';
import { Toast } from '../../components/common/Toast';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

export function CurrentToast(): ReactElement | null {
  const { lockStore, toastStore } = useStores();
  const toast = useStoreValue(toastStore, state => state.toasts[0]);
  const isUnlocked = useStoreValue(
    lockStore,
    state => state.status === 'unlocked',
  );
  if (!toast || !isUnlocked) {
    return null;
  }
  return (
    <Toast
      key={toast.id}
      message={toast.message}
      action={toast.action}
      onDismiss={toastStore.getState().dismissToast}
    />
  );
}
