import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { listCatalogEntries } from '../data/catalog/catalogEntries';
import {
  validateCustomName,
  type CustomNameError,
} from '../domain/customExerciseName';
import { useLanguage } from './useLanguage';
import { useStores } from './useStores';

interface CustomName {
  /** Props for `CustomNameField`. */
  fieldProps: {
    text: string;
    error: CustomNameError | undefined;
    inputRef: RefObject<TextInput | null>;
    onChangeText: (text: string) => void;
  };
  /** Returns the normalized name. For an invalid name, it shows the error and returns `undefined`. */
  validateName: () => string | undefined;
}

/** The state of a name field. The name of `renamedExerciseId` is not a duplicate. */
export function useCustomName(renamedExerciseId?: string): CustomName {
  const { exerciseStore } = useStores();
  const language = useLanguage();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<CustomNameError>();

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function validateName(): string | undefined {
    const validation = validateCustomName(
      text,
      listCatalogEntries(exerciseStore.getState().customExercises, language)
        .filter(({ id }) => id !== renamedExerciseId)
        .map(({ id, name }) => ({ exerciseId: id, name })),
    );
    if (validation.status === 'valid') {
      return validation.name;
    }
    setError(validation);
    // Focusing also scrolls the field into view.
    inputRef.current?.focus();
    return undefined;
  }

  return {
    fieldProps: { text, error, inputRef, onChangeText: handleChangeText },
    validateName,
  };
}
