import type { StorageEntries } from './keys';

/** What a read found corrupted. Reading never writes: the caller queues `entries`. */
export interface Repair {
  /** The repaired values, and a copy of each corrupted raw value. */
  entries: StorageEntries;
  hasDataLoss: boolean;
}

export function createEmptyRepair(): Repair {
  return { entries: {}, hasDataLoss: false };
}
