import { useEffect, useEffectEvent } from 'react';

/**
 * Calls the latest `onTimeout` once, after `delayMs`. A `delayMs` of `null`
 * cancels the timeout, and a change of `delayMs` or `resetKey` restarts it.
 */
export function useTimeout(
  onTimeout: () => void,
  delayMs: number | null,
  resetKey?: unknown,
): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, resetKey]);
}
