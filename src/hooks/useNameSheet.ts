import { useState } from 'react';
import type { ModalProps } from '../components/common/AppModal';

interface NameSheet {
  sheetProps: ModalProps;
  showSheet: () => void;
  closeSheet: (nextExerciseId?: string) => void;
}

/** A sheet's visibility. `onOpenExercise` receives `nextExerciseId` once the sheet has left the screen. */
export function useNameSheet(
  onOpenExercise: (exerciseId: string) => void,
): NameSheet {
  const [isVisible, setIsVisible] = useState(false);
  const [pendingExerciseId, setPendingExerciseId] = useState<string>();

  function closeSheet(nextExerciseId?: string): void {
    setPendingExerciseId(nextExerciseId);
    setIsVisible(false);
  }

  function handleClosed(): void {
    if (pendingExerciseId !== undefined) {
      setPendingExerciseId(undefined);
      onOpenExercise(pendingExerciseId);
    }
  }

  return {
    sheetProps: {
      isVisible,
      onClose: () => setIsVisible(false),
      onClosed: handleClosed,
    },
    showSheet: () => setIsVisible(true),
    closeSheet,
  };
}
