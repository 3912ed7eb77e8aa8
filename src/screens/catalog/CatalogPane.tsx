import Plus from 'lucide-react-native/icons/plus';
import {
  useCallback,
  useDeferredValue,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogList } from '../../components/catalog/CatalogList';
import { CategoryTabs } from '../../components/catalog/CategoryTabs';
import { NoSearchResults } from '../../components/catalog/NoSearchResults';
import { SearchField } from '../../components/catalog/SearchField';
import { Button } from '../../components/common/Button';
import { DetailHeader } from '../../components/common/DetailHeader';
import { BUILT_IN_EXERCISES } from '../../data/catalog/builtInExercises';
import type { ExerciseCategory } from '../../domain/exercise';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import {
  CustomExerciseSheet,
  type CustomExerciseSheetHandle,
} from './CustomExerciseSheet';
import { useFilteredEntries } from './useFilteredEntries';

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
  const goals = useStoreValue(
    useStores().activityStore,
    state => state.today.goals,
  );
  const sheetRef = useRef<CustomExerciseSheetHandle>(null);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<ExerciseCategory>('upperBody');
  // The field and the tabs update first, and the rows follow in an interruptible render.
  const listQuery = useDeferredValue(query.trim());
  const listCategory = useDeferredValue(category);
  const entries = useFilteredEntries(listQuery, listCategory);
  const listTitle = t(
    listQuery === '' ? `categories.${listCategory}` : 'catalog.search.results',
  );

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
      {entries.length > 0 ? (
        <CatalogList
          // A new list starts with one screenful of rows instead of replacing all the mounted ones.
          key={listTitle}
          title={listTitle}
          entries={entries}
          goals={goals}
          selectedExerciseId={selectedExerciseId}
          onOpen={onOpenExercise}
        />
      ) : (
        <NoSearchResults
          name={listQuery}
          onCreate={() => sheetRef.current?.openSheet(category, listQuery)}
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
