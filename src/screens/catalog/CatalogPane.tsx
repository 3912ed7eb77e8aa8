import Plus from 'lucide-react-native/icons/plus';
import {
  useCallback,
  useDeferredValue,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTabs } from '../../components/catalog/CategoryTabs';
import { SearchField } from '../../components/catalog/SearchField';
import { Button } from '../../components/common/Button';
import { DetailHeader } from '../../components/common/DetailHeader';
import { BUILT_IN_EXERCISES } from '../../data/catalog/builtInExercises';
import type { ExerciseCategory } from '../../domain/exercise';
import { useDeferredMount } from '../../hooks/useDeferredMount';
import { CatalogResults } from './CatalogResults';
import {
  CustomExerciseSheet,
  type CustomExerciseSheetHandle,
} from './CustomExerciseSheet';

interface CatalogPaneProps {
  selectedExerciseId: string | undefined;
  onOpenExercise: (exerciseId: string) => void;
  onBack: () => void;
}

export function CatalogPane({
  selectedExerciseId,
  onOpenExercise,
  onBack,
}: CatalogPaneProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<CustomExerciseSheetHandle>(null);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<ExerciseCategory>('upperBody');
  // The field and the tabs render first, and the rows follow in an interruptible render.
  const listQuery = useDeferredValue(query.trim());
  const listCategory = useDeferredValue(category);
  const areResultsMounted = useDeferredMount();

  const handleSelectCategory = useCallback((nextCategory: ExerciseCategory) => {
    setCategory(nextCategory);
    setQuery('');
  }, []);

  return (
    <>
      <DetailHeader
        title={t('navigation.catalog')}
        subtitle={t('catalog.builtInCount', {
          total: BUILT_IN_EXERCISES.length,
        })}
        onBack={onBack}
        actions={
          <Button
            label={t('catalog.custom.action')}
            icon={Plus}
            variant="tint"
            size="small"
            onPress={() => sheetRef.current?.openSheet(category)}
          />
        }
      />
      <SearchField query={query} onChangeQuery={setQuery} />
      <CategoryTabs
        selectedCategory={query.trim() === '' ? category : undefined}
        onSelect={handleSelectCategory}
      />
      {areResultsMounted && (
        <CatalogResults
          query={listQuery}
          category={listCategory}
          selectedExerciseId={selectedExerciseId}
          onOpenExercise={onOpenExercise}
          onCreateExercise={name => sheetRef.current?.openSheet(category, name)}
        />
      )}
      <CustomExerciseSheet
        ref={sheetRef}
        onCreated={handleSelectCategory}
        onOpenExercise={onOpenExercise}
      />
    </>
  );
}
