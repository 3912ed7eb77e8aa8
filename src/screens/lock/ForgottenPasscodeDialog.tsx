import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { DeleteAllDialog } from '../../components/lock/DeleteAllDialog';
import { useStores } from '../../hooks/useStores';
import type { BiometryType } from '../../services/Biometrics';

interface ForgottenPasscodeDialogProps {
  isVisible: boolean;
  /** `null` when biometrics are off or unavailable. */
  biometryType: BiometryType | null;
  onClose: () => void;
}

/** Offers a reset through biometrics. Without them it offers Delete all, which asks again. */
export function ForgottenPasscodeDialog({
  isVisible,
  biometryType,
  onClose,
}: ForgottenPasscodeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { lockStore, deleteAllData } = useStores();
  const [deleteStep, setDeleteStep] = useState<
    'idle' | 'requested' | 'confirming'
  >('idle');
  const dialogProps = { isVisible, onClose, title: t('lock.forgotten.title') };

  function handleReset(): void {
    onClose();
    void lockStore.getState().startPasscodeReset();
  }

  function handleDeleteRequest(): void {
    onClose();
    setDeleteStep('requested');
  }

  function handleClosed(): void {
    if (deleteStep === 'requested') {
      setDeleteStep('confirming');
    }
  }

  if (biometryType) {
    return (
      <ConfirmDialog
        {...dialogProps}
        message={t('lock.forgotten.resetMessage', {
          name: t(`lock.biometrics.${biometryType}.name`),
        })}
        confirmLabel={t('lock.flows.reset.title')}
        onConfirm={handleReset}
      />
    );
  }
  return (
    <>
      <ConfirmDialog
        {...dialogProps}
        message={t('lock.forgotten.deleteMessage')}
        confirmLabel={t('lock.deleteAll.label')}
        isDestructive
        onConfirm={handleDeleteRequest}
        onClosed={handleClosed}
      />
      <DeleteAllDialog
        isVisible={deleteStep === 'confirming'}
        onClose={() => setDeleteStep('idle')}
        onConfirm={() => void deleteAllData()}
      />
    </>
  );
}
