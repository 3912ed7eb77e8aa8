import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogList } from '../../components/catalog/CatalogList';
import { NoSearchResults } from '../../components/catalog/NoSearchResults';
import type { ExerciseCategory } from '../../domain/exercise';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useFilteredEntries } from './useFilteredEntries';

interface CatalogResultsProps {
  /** Trimmed. While it is empty, the exercises of `category` are listed. */
  query: string;
  category: ExerciseCategory;
  selectedExerciseId: string | undefined;
  onOpenExercise: (exerciseId: string) => void;
  onCreateExercise: (name: string) => void;
}

export function CatalogResults({
  query,
  category,
  selectedExerciseId,
  onOpenExercise,
  onCreateExercise,
}: CatalogResultsProps): ReactElement {
  const { t } = useTranslation();
  const goals = useStoreValue(
    useStores().activityStore,
    state => state.today.goals,
  );
  const entries = useFilteredEntries(query, category);
  const title = t(
    query === '' ? `categories.${category}` : 'catalog.search.results',
  );

  if (entries.length === 0) {
    return (
      <NoSearchResults name={query} onCreate={() => onCreateExercise(query)} />
    );
  }
  return (
    <CatalogList
      // A new list starts with one screenful of rows instead of replacing all the mounted ones.
      key={title}
      title={title}
      entries={entries}
      goals={goals}
      selectedExerciseId={selectedExerciseId}
      onOpen={onOpenExercise}
    />
  );
}
