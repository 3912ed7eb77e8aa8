import { StackActions, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomNameField } from '../../components/catalog/CustomNameField';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Sheet } from '../../components/common/Sheet';
import { findBuiltInExercise } from '../../data/catalog/builtInExercises';
import type { NamedExercise } from '../../data/resolveExercise';
import { useCustomName } from '../../hooks/useCustomName';
import { useNameSheet } from '../../hooks/useNameSheet';
import { useStores } from '../../hooks/useStores';

interface RenameButtonProps {
  /** A custom exercise. */
  exercise: NamedExercise;
}

export function RenameButton({ exercise }: RenameButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exerciseStore } = useStores();
  const { fieldProps, validateName } = useCustomName(exercise.id);
  const { sheetProps, showSheet, closeSheet } =
    useNameSheet(handleOpenDuplicate);

  function handleOpen(): void {
    fieldProps.onChangeText(fieldProps.text || exercise.name);
    showSheet();
  }

  function handleRename(): void {
    const name = validateName();
    if (name !== undefined) {
      exerciseStore.getState().renameCustomExercise(exercise.id, name);
      fieldProps.onChangeText('');
      closeSheet();
    }
  }

  function handleOpenDuplicate(exerciseId: string): void {
    const routeName = findBuiltInExercise(exerciseId) ? 'HowTo' : 'GoalEdit';
    // `navigate` would reuse this screen, with its unsaved goal, for the other exercise.
    navigation.dispatch(StackActions.push(routeName, { exerciseId }));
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
        {...sheetProps}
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
