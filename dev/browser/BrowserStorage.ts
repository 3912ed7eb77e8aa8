import {
  clear,
  createStore,
  delMany,
  getMany,
  keys as getKeys,
  setMany,
} from 'idb-keyval';
import type {
  KeyValueStorage,
  StorageName,
} from '../../src/services/KeyValueStorage';
import { StorageFaults } from '../fakes/StorageFaults';
import { assertEntryLimits, assertKeyCount } from '../fakes/storageLimits';
import { waitForDelay } from '../fakes/waitForDelay';

/** One IndexedDB database per instance, with the fake's limits and fault controls. */
export class BrowserStorage extends StorageFaults {
  /** Writes that have started and not settled. */
  pendingWriteCount = 0;

  openInstance(storageName: StorageName): KeyValueStorage {
    const store = createStore(`tallybell-${storageName}`, 'values');
    return {
      getAllKeys: async () => {
        this.assertReadable();
        return getKeys<string>(store);
      },
      getMany: async keys => {
        this.assertReadable();
        assertKeyCount(keys);
        const values = await getMany<string>(keys, store);
        return Object.fromEntries(
          keys.map((key, index) => [key, values[index] ?? null]),
        );
      },
      setMany: entries =>
        this.runWrite(() => {
          assertEntryLimits(entries);
          return setMany(Object.entries(entries), store);
        }),
      removeMany: keys =>
        this.runWrite(() => {
          assertKeyCount(keys);
          return delMany(keys, store);
        }),
      clear: () => this.runWrite(() => clear(store)),
    };
  }

  private async runWrite(applyWrite: () => Promise<void>): Promise<void> {
    this.pendingWriteCount += 1;
    try {
      if (this.writeDelayMs > 0) {
        await waitForDelay(this.writeDelayMs);
      }
      this.assertWritable();
      await applyWrite();
    } finally {
      this.pendingWriteCount -= 1;
    }
  }
}
