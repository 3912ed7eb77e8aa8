import { StackActions, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomNameField } from '../../components/catalog/CustomNameField';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Sheet } from '../../components/common/Sheet';
import { findBuiltInExercise } from '../../data/catalog/builtInExercises';
import type { NamedExercise } from '../../data/resolveExercise';
import { useStores } from '../../hooks/useStores';
import { useCustomName } from '../catalog/useCustomName';

interface RenameButtonProps {
  /** A custom exercise. */
  exercise: NamedExercise;
}

export function RenameButton({ exercise }: RenameButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exerciseStore } = useStores();
  const { fieldProps, validateName } = useCustomName(exercise.id);
  const [isVisible, setIsVisible] = useState(false);
  const [duplicateId, setDuplicateId] = useState<string>();

  function handleOpen(): void {
    fieldProps.onChangeText(fieldProps.text || exercise.name);
    setIsVisible(true);
  }

  function closeSheet(nextExerciseId?: string): void {
    setDuplicateId(nextExerciseId);
    setIsVisible(false);
  }

  function handleRename(): void {
    const name = validateName();
    if (name !== undefined) {
      exerciseStore.getState().renameCustomExercise(exercise.id, name);
      fieldProps.onChangeText('');
      closeSheet();
    }
  }

  function handleClosed(): void {
    if (duplicateId !== undefined) {
      // A push keeps this screen's unsaved goal.
      navigation.dispatch(
        StackActions.push(
          findBuiltInExercise(duplicateId) ? 'HowTo' : 'GoalEdit',
          { exerciseId: duplicateId },
        ),
      );
    }
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        iconSize={18}
        label={t('goal.rename.title')}
        onPress={handleOpen}
      />
      <Sheet
        title={t('goal.rename.title')}
        isVisible={isVisible}
        onClose={() => closeSheet()}
        onClosed={handleClosed}
        footer={
          <Button label={t('goal.rename.action')} onPress={handleRename} />
        }
      >
        <CustomNameField
          {...fieldProps}
          onSubmit={handleRename}
          onOpenDuplicate={closeSheet}
        />
      </Sheet>
    </>
  );
}
