import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import type { NamedExercise } from '../../data/resolveExercise';
import { isExerciseUnused } from '../../domain/history';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

interface DeleteExerciseButtonProps {
  exercise: NamedExercise;
  onDeleted: () => void;
}

/** For a custom exercise that was created by mistake. It renders nothing once the exercise has a history. */
export function DeleteExerciseButton({
  exercise,
  onDeleted,
}: DeleteExerciseButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { activityStore, exerciseStore } = useStores();
  const isUnused = useStoreValue(
    activityStore,
    ({ history, today }) =>
      history !== null && isExerciseUnused(history, today, exercise.id),
  );
  const [status, setStatus] = useState<'idle' | 'confirming' | 'confirmed'>(
    'idle',
  );

  function handleClosed(): void {
    if (status === 'confirmed') {
      onDeleted();
      exerciseStore.getState().deleteCustomExercise(exercise.id);
    }
  }

  if (!isUnused) {
    return null;
  }
  return (
    <>
      <Button
        label={t('goal.delete.action')}
        variant="secondaryText"
        size="medium"
        onPress={() => setStatus('confirming')}
      />
      <ConfirmDialog
        isVisible={status === 'confirming'}
        title={t('goal.delete.title')}
        message={t('goal.delete.message', { name: exercise.name })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => setStatus('confirmed')}
        onClose={() => setStatus('idle')}
        onClosed={handleClosed}
      />
    </>
  );
}
