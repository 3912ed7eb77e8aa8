import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/**
 * Selects a value from a store. Inside a screen it ignores changes while the
 * screen is hidden and catches up on focus, so that a rep or a tick renders no
 * hidden screen. `selectValue` must return a primitive or a stored reference.
 */
export function useStoreValue<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) {
          onChange();
        }
      });
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus?.();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
