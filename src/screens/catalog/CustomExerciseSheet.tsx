import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryChips } from '../../components/catalog/CategoryChips';
import { CustomNameField } from '../../components/catalog/CustomNameField';
import { Button } from '../../components/common/Button';
import { ChipRadioGroup } from '../../components/common/ChipRadioGroup';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Sheet } from '../../components/common/Sheet';
import {
  EXERCISE_MODES,
  type ExerciseCategory,
  type ExerciseMode,
} from '../../domain/exercise';
import { useCustomName } from '../../hooks/useCustomName';
import { useNameSheet } from '../../hooks/useNameSheet';
import { useStores } from '../../hooks/useStores';

export interface CustomExerciseSheetHandle {
  /** Without `initialName`, a draft that was closed unfinished continues unchanged. */
  openSheet: (initialCategory: ExerciseCategory, initialName?: string) => void;
}

interface CustomExerciseSheetProps {
  ref: Ref<CustomExerciseSheetHandle>;
  onCreated: (category: ExerciseCategory) => void;
  /** Called after the sheet has closed, with the created exercise or the linked duplicate. */
  onOpenExercise: (exerciseId: string) => void;
}

export function CustomExerciseSheet({
  ref,
  onCreated,
  onOpenExercise,
}: CustomExerciseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { exerciseStore } = useStores();
  const { fieldProps, validateName } = useCustomName();
  const { sheetProps, showSheet, closeSheet } = useNameSheet(onOpenExercise);
  const [category, setCategory] = useState<ExerciseCategory>('upperBody');
  const [mode, setMode] = useState<ExerciseMode>('reps');

  useImperativeHandle(ref, () => ({
    openSheet: (initialCategory, initialName) => {
      if (fieldProps.text === '') {
        setCategory(initialCategory);
        setMode('reps');
      }
      fieldProps.onChangeText(initialName ?? fieldProps.text);
      showSheet();
    },
  }));

  function handleContinue(): void {
    const name = validateName();
    if (name !== undefined) {
      closeSheet(
        exerciseStore.getState().createCustomExercise({ name, category, mode }),
      );
      fieldProps.onChangeText('');
      onCreated(category);
    }
  }

  return (
    <Sheet
      title={t('catalog.custom.title')}
      {...sheetProps}
      footer={<Button label={t('common.continue')} onPress={handleContinue} />}
    >
      <CustomNameField {...fieldProps} onOpenDuplicate={closeSheet} />
      <SectionLabel label={t('catalog.custom.category')} />
      <ChipRadioGroup label={t('catalog.custom.category')}>
        <CategoryChips
          chipRole="radio"
          selectedCategory={category}
          onSelect={setCategory}
        />
      </ChipRadioGroup>
      <SegmentedControl
        label={t('catalog.custom.mode')}
        options={EXERCISE_MODES.map(value => ({
          value,
          label: t(`catalog.custom.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
    </Sheet>
  );
}
