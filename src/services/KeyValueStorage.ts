export const STORAGE_NAMES = ['primary', 'secondary'] as const;
export type StorageName = (typeof STORAGE_NAMES)[number];

/** Older Android versions reject a call with more than 999 keys. */
export const MAX_KEYS_PER_CALL = 500;

/** Separate calls have no guaranteed order. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key maps to `null`. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export type StorageInstances = Record<StorageName, KeyValueStorage>;
