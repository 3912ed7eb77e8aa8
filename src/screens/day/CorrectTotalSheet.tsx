import type { ReactElement } from 'react';
import type { ModalProps } from '../../components/common/AppModal';
import type { LocalDate } from '../../domain/localDate';

interface CorrectTotalSheetProps extends ModalProps {
  exerciseId: string;
  localDate: LocalDate;
}

export const CorrectTotalSheet: (
  props: CorrectTotalSheetProps,
) => ReactElement | null = () => null;
