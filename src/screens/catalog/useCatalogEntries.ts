import { useMemo } from 'react';
import {
  listCatalogEntries,
  type CatalogEntry,
} from '../../data/catalog/catalogEntries';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

export function useCatalogEntries(): readonly CatalogEntry[] {
  const language = useLanguage();
  const customExercises = useStoreValue(
    useStores().exerciseStore,
    state => state.customExercises,
  );
  return useMemo(
    () => listCatalogEntries(customExercises, language),
    [customExercises, language],
  );
}
