import { MAX_KEYS_PER_CALL } from '../../src/services/KeyValueStorage';

/** The size of Android's cursor window. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new RangeError(
      `keys must hold at most ${MAX_KEYS_PER_CALL} items, received ${keys.length}`,
    );
  }
}

export function assertEntryLimits(entries: Record<string, string>): void {
  assertKeyCount(Object.keys(entries));
  for (const [key, value] of Object.entries(entries)) {
    if (value.length > MAX_VALUE_BYTES) {
      throw new RangeError(
        `the value of ${key} must be at most ${MAX_VALUE_BYTES} bytes, received ${value.length}`,
      );
    }
  }
}

/** Counts one byte per character: exact for ASCII, and too cheap to distort a benchmark. */
export function countBytes(entries: Iterable<[string, string]>): number {
  let byteCount = 0;
  for (const [key, value] of entries) {
    byteCount += key.length + value.length;
  }
  return byteCount;
}
