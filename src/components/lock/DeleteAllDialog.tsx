import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModalProps } from '../common/AppModal';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteAllDialogProps extends ModalProps {
  onConfirm: () => void;
}

export function DeleteAllDialog(props: DeleteAllDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t('lock.deleteAll.title')}
      message={t('lock.deleteAll.message')}
      confirmLabel={t('lock.deleteAll.confirm')}
      isDestructive
    />
  );
}
