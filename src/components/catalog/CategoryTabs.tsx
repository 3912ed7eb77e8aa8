import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ExerciseCategory } from '../../domain/exercise';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { spacing } from '../../theme/spacing';
import { TAB_LIST_ROLE } from '../common/tabRoles';
import { CategoryChips } from './CategoryChips';

interface CategoryTabsProps {
  /** Undefined while a search covers all categories. */
  selectedCategory: ExerciseCategory | undefined;
  onSelect: (category: ExerciseCategory) => void;
}

function CategoryTabsView({
  selectedCategory,
  onSelect,
}: CategoryTabsProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportWidthRef = useRef(0);
  const tabCentersRef = useRef(new Map<ExerciseCategory, number>());

  useEffect(() => {
    const tabCenter =
      selectedCategory && tabCentersRef.current.get(selectedCategory);
    if (tabCenter !== undefined) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, tabCenter - viewportWidthRef.current / 2),
        animated: !isMotionReduced,
      });
    }
  }, [isMotionReduced, selectedCategory]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      accessibilityRole={TAB_LIST_ROLE}
      aria-label={t('catalog.categories')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={event => {
        viewportWidthRef.current = event.nativeEvent.layout.width;
      }}
      style={styles.viewport}
      contentContainerStyle={styles.tabs}
    >
      <CategoryChips
        chipRole="tab"
        selectedCategory={selectedCategory}
        onSelect={onSelect}
        onChipLayout={(category, { x, width }) =>
          tabCentersRef.current.set(category, x + width / 2)
        }
      />
    </ScrollView>
  );
}

/** Scrolls the selected tab to the centre. */
export const CategoryTabs = memo(CategoryTabsView);

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.cardGap,
  },
});
