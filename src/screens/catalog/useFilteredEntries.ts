import { useDeferredValue, useMemo } from 'react';
import type { CatalogEntry } from '../../data/catalog/catalogEntries';
import type { ExerciseCategory } from '../../domain/exercise';
import {
  createSearchIndex,
  searchExercises,
} from '../../domain/exerciseSearch';
import { useCatalogEntries } from './useCatalogEntries';

/** Returns the matches of `query` in all categories, or the entries of `category` if `query` is empty. */
export function useFilteredEntries(
  query: string,
  category: ExerciseCategory,
): readonly CatalogEntry[] {
  const entries = useCatalogEntries();
  // Indexing runs after the first render, so that it delays neither the screen nor the first keystroke.
  const indexedEntries = useDeferredValue(entries, []);
  const searchIndex = useMemo(
    () => createSearchIndex(indexedEntries),
    [indexedEntries],
  );
  const categoryEntries = useMemo(
    () => entries.filter(entry => entry.category === category),
    [category, entries],
  );
  return useMemo(
    () =>
      query === '' ? categoryEntries : searchExercises(searchIndex, query),
    [categoryEntries, query, searchIndex],
  );
}
