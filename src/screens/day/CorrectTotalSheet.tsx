import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModalProps } from '../../components/common/AppModal';
import { Sheet } from '../../components/common/Sheet';
import type { LocalDate } from '../../domain/localDate';
import { CorrectTotalForm } from './CorrectTotalForm';

interface CorrectTotalSheetProps extends Omit<ModalProps, 'onClosed'> {
  exerciseId: string;
  localDate: LocalDate;
}

export function CorrectTotalSheet({
  exerciseId,
  localDate,
  ...modalProps
}: CorrectTotalSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string>();
  return (
    <Sheet
      {...modalProps}
      onClosed={() => setTypedText(undefined)}
      title={t('day.correction.title')}
    >
      <CorrectTotalForm
        exerciseId={exerciseId}
        localDate={localDate}
        typedText={typedText}
        onChangeText={setTypedText}
        onSaved={modalProps.onClose}
        onCancel={modalProps.onClose}
      />
    </Sheet>
  );
}
