import { useMemo } from 'react';
import {
  listCatalogEntries,
  type CatalogEntry,
} from '../../data/catalog/catalogEntries';
import type { ExerciseCategory } from '../../domain/exercise';
import {
  createSearchIndex,
  searchExercises,
} from '../../domain/exerciseSearch';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

/** Returns the matches of `query` in all categories, or the entries of `category` if `query` is empty. */
export function useFilteredEntries(
  query: string,
  category: ExerciseCategory,
): readonly CatalogEntry[] {
  const language = useLanguage();
  const customExercises = useStoreValue(
    useStores().exerciseStore,
    state => state.customExercises,
  );
  const entries = useMemo(
    () => listCatalogEntries(customExercises, language),
    [customExercises, language],
  );
  const searchIndex = useMemo(() => createSearchIndex(entries), [entries]);
  return useMemo(
    () =>
      query === ''
        ? entries.filter(entry => entry.category === category)
        : searchExercises(searchIndex, query),
    [category, entries, query, searchIndex],
  );
}
