import { useDeferredValue } from 'react';

/**
 * False on the first render, then true in a time-sliced background render, so
 * that the content which depends on it mounts without blocking input.
 */
export function useDeferredMount(): boolean {
  return useDeferredValue(true, false);
}
