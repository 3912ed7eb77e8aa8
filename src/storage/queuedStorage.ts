import {
  MAX_KEYS_PER_CALL,
  type KeyValueStorage,
} from '../services/KeyValueStorage';
import type { StorageEntries } from './keys';
import { splitIntoBatches } from './splitIntoBatches';

const RETRY_DELAY_MS = 2_000;

/** A missing key maps to `null`. */
export type StoredValues = Record<string, string | null>;

export interface StorageReader {
  readValues(keys: readonly string[]): Promise<StoredValues>;
  readAllKeys(): Promise<string[]>;
}

/** Orders all writes to one storage instance. Its reads see queued values. */
export interface QueuedStorage extends StorageReader {
  /** `entries` stay in one transaction, which starts at once if the queue is idle. */
  enqueueWrite(entries: StorageEntries): void;
  /** Resolves when the queue is empty. Retries a failed write now, and rejects if it fails again. */
  flushWrites(): Promise<void>;
  /** Drops queued and later writes. Resolves once no write is in progress. */
  closeQueue(): Promise<void>;
}

/** A failed write is kept and retried. `onWriteResult` reports each attempt. */
export function createQueuedStorage(
  storage: KeyValueStorage,
  onWriteResult: (hasFailed: boolean) => void,
): QueuedStorage {
  /** Oldest first. A transaction stays here until it is stored. */
  let transactions: StorageEntries[] = [];
  let activeTransaction: StorageEntries | undefined;
  let drainPromise: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function drainQueue(): Promise<void> {
    activeTransaction = transactions[0];
    while (activeTransaction) {
      await storage.setMany(activeTransaction);
      transactions.shift();
      onWriteResult(false);
      activeTransaction = transactions[0];
    }
    drainPromise = undefined;
  }

  function handleWriteFailure(): void {
    activeTransaction = undefined;
    drainPromise = undefined;
    if (!isClosed) {
      retryTimer = setTimeout(startDraining, RETRY_DELAY_MS);
      onWriteResult(true);
    }
  }

  function startDraining(): void {
    if (!drainPromise && transactions.length > 0) {
      clearTimeout(retryTimer);
      drainPromise = drainQueue();
      drainPromise.catch(handleWriteFailure);
    }
  }

  function getQueuedEntries(): StorageEntries {
    return Object.assign({}, ...transactions) as StorageEntries;
  }

  return {
    enqueueWrite(entries) {
      const keyCount = Object.keys(entries).length;
      if (isClosed || keyCount === 0) {
        return;
      }
      const lastTransaction = transactions.at(-1);
      if (
        lastTransaction &&
        lastTransaction !== activeTransaction &&
        Object.keys(lastTransaction).length + keyCount <= MAX_KEYS_PER_CALL
      ) {
        Object.assign(lastTransaction, entries);
      } else {
        transactions.push({ ...entries });
      }
      startDraining();
    },

    async flushWrites() {
      startDraining();
      await drainPromise;
    },

    async closeQueue() {
      isClosed = true;
      transactions = [];
      clearTimeout(retryTimer);
      await Promise.allSettled(drainPromise ? [drainPromise] : []);
    },

    async readValues(keys) {
      // A write that finishes during the read leaves the queue, and the read may not have seen it.
      const entriesBeforeRead = getQueuedEntries();
      const storedValues: StoredValues = {};
      for (const keyBatch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
        Object.assign(storedValues, await storage.getMany(keyBatch));
      }
      const queuedEntries = { ...entriesBeforeRead, ...getQueuedEntries() };
      return Object.fromEntries(
        keys.map(key => [key, queuedEntries[key] ?? storedValues[key] ?? null]),
      );
    },

    async readAllKeys() {
      const entriesBeforeRead = getQueuedEntries();
      const storedKeys = await storage.getAllKeys();
      return [
        ...new Set([
          ...storedKeys,
          ...Object.keys({ ...entriesBeforeRead, ...getQueuedEntries() }),
        ]),
      ];
    },
  };
}
