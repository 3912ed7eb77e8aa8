import type { StoreApi } from 'zustand/vanilla';

/** Calls `listener` only when the selected value changes. Returns the function that unsubscribes. */
export function subscribeToValue<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
  listener: (value: Value) => void,
): () => void {
  return store.subscribe((state, previousState) => {
    const value = selectValue(state);
    if (!Object.is(value, selectValue(previousState))) {
      listener(value);
    }
  });
}
