import type { ReactElement } from 'react';
import type { ModalProps } from '../../components/common/AppModal';

export const RestDaysSheet: (props: ModalProps) => ReactElement | null = () =>
  null;
