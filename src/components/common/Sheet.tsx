import type { ReactElement } from 'react';
import { AppModal, type ModalProps } from './AppModal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends ModalProps, SheetPanelProps {}

/** A bottom sheet. Its children are mounted only while it is on screen. */
export function Sheet({
  isVisible,
  onClose,
  onClosed,
  ...panelProps
}: SheetProps): ReactElement {
  return (
    <AppModal
      position="bottom"
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}
    >
      <SheetPanel {...panelProps} onClose={onClose} />
    </AppModal>
  );
}
