import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModalProps } from '../../components/common/AppModal';
import { Sheet } from '../../components/common/Sheet';
import type { LocalDate } from '../../domain/localDate';
import { CorrectTotalForm } from './CorrectTotalForm';

interface CorrectTotalSheetProps extends ModalProps {
  exerciseId: string;
  localDate: LocalDate;
}

export function CorrectTotalSheet({
  exerciseId,
  localDate,
  ...modalProps
}: CorrectTotalSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...modalProps} title={t('day.correction.title')}>
      <CorrectTotalForm
        exerciseId={exerciseId}
        localDate={localDate}
        onSaved={modalProps.onClose}
        onCancel={modalProps.onClose}
      />
    </Sheet>
  );
}
