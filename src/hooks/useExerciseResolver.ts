import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveExercise, type NamedExercise } from '../data/resolveExercise';
import { useLanguage } from './useLanguage';
import { useStores } from './useStores';
import { useStoreValue } from './useStoreValue';

/** Returns a function that gives any exercise's name, category and mode. */
export function useExerciseResolver(): (exerciseId: string) => NamedExercise {
  const { t } = useTranslation();
  const language = useLanguage();
  const customExercises = useStoreValue(
    useStores().exerciseStore,
    state => state.customExercises,
  );
  return useCallback(
    exerciseId => resolveExercise(exerciseId, customExercises, { t, language }),
    [customExercises, language, t],
  );
}
