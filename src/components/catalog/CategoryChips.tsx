import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutRectangle } from 'react-native';
import {
  EXERCISE_CATEGORIES,
  type ExerciseCategory,
} from '../../domain/exercise';
import { useTheme } from '../../hooks/useTheme';
import { Chip } from '../common/Chip';

interface CategoryChipsProps {
  chipRole: 'tab' | 'radio';
  selectedCategory: ExerciseCategory | undefined;
  onSelect: (category: ExerciseCategory) => void;
  onChipLayout?: (category: ExerciseCategory, layout: LayoutRectangle) => void;
}

/** One chip per category. The parent lays them out and has the group's role. */
export function CategoryChips({
  chipRole,
  selectedCategory,
  onSelect,
  onChipLayout,
}: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      {EXERCISE_CATEGORIES.map(category => (
        <Chip
          key={category}
          role={chipRole}
          label={t(`categories.${category}`)}
          color={colors.categories[category]}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
          onLayout={event => onChipLayout?.(category, event.nativeEvent.layout)}
        />
      ))}
    </>
  );
}
