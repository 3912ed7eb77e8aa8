import type {
  KeyValueStorage,
  StorageInstances,
  StorageName,
} from '../../src/services/KeyValueStorage';
import { StorageFaults } from './StorageFaults';
import { assertEntryLimits, assertKeyCount, countBytes } from './storageLimits';
import { waitForDelay } from './waitForDelay';

interface AppProcess {
  isKilled: boolean;
}

interface ScheduledKill {
  remainingWriteCount: number;
  isApplied: boolean;
  onKill: () => void;
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** The disk behind both storage instances. It outlives the app's process. */
export class FakeStorage extends StorageFaults {
  readonly data: Record<StorageName, Map<string, string>> = {
    primary: new Map(),
    secondary: new Map(),
  };
  /** A `setMany` that would take both instances together past this size rejects. */
  capacityBytes = Infinity;
  /** The keys passed to `getMany` since `resetLog`. */
  readKeys: string[] = [];
  /** The keys stored by `setMany` since `resetLog`. */
  writtenKeys: string[] = [];
  writtenByteCount = 0;
  /** Calls of `setMany`, `removeMany` and `clear` since `resetLog`, failed ones included. */
  writeCount = 0;
  private appProcess: AppProcess = { isKilled: false };
  private scheduledKill: ScheduledKill | null = null;

  resetLog(): void {
    this.readKeys = [];
    this.writtenKeys = [];
    this.writtenByteCount = 0;
    this.writeCount = 0;
  }

  getStoredByteCount(): number {
    return countBytes(this.data.primary) + countBytes(this.data.secondary);
  }

  /** Calls on the open instances, delayed writes included, never apply or settle from now on. */
  killProcess(): void {
    this.appProcess.isKilled = true;
    this.scheduledKill = null;
  }

  /**
   * Kills the process during a later `setMany`, `removeMany` or `clear`: a
   * `writeNumber` of 1 is the next one. Resolves at the kill.
   */
  killProcessAtWrite(
    writeNumber: number,
    { isApplied }: { isApplied: boolean },
  ): Promise<void> {
    return new Promise(onKill => {
      this.scheduledKill = {
        remainingWriteCount: writeNumber,
        isApplied,
        onKill,
      };
    });
  }

  /** Kills the current process, and returns a new process's instances over the same data. */
  openInstances(): StorageInstances {
    this.killProcess();
    this.appProcess = { isKilled: false };
    return {
      primary: this.createInstance(this.data.primary),
      secondary: this.createInstance(this.data.secondary),
    };
  }

  private createInstance(values: Map<string, string>): KeyValueStorage {
    const { appProcess } = this;
    return {
      getAllKeys: () => this.runRead(appProcess, () => [...values.keys()]),
      getMany: keys =>
        this.runRead(appProcess, () => {
          assertKeyCount(keys);
          this.readKeys.push(...keys);
          return Object.fromEntries(
            keys.map(key => [key, values.get(key) ?? null]),
          );
        }),
      setMany: entries =>
        this.runWrite(appProcess, () => this.storeEntries(values, entries)),
      removeMany: keys =>
        this.runWrite(appProcess, () => {
          assertKeyCount(keys);
          keys.forEach(key => values.delete(key));
        }),
      clear: () => this.runWrite(appProcess, () => values.clear()),
    };
  }

  private storeEntries(
    values: Map<string, string>,
    entries: Record<string, string>,
  ): void {
    assertEntryLimits(entries);
    const pairs = Object.entries(entries);
    if (this.capacityBytes < Infinity) {
      const requiredBytes =
        this.getStoredByteCount() -
        countBytes(values) +
        countBytes(new Map([...values, ...pairs]));
      if (requiredBytes > this.capacityBytes) {
        throw new Error(
          `disk is full: capacityBytes is ${this.capacityBytes}, required ${requiredBytes}`,
        );
      }
    }
    for (const [key, value] of pairs) {
      values.set(key, value);
      this.writtenKeys.push(key);
    }
    this.writtenByteCount += countBytes(pairs);
  }

  private async runRead<Result>(
    appProcess: AppProcess,
    readValues: () => Result,
  ): Promise<Result> {
    if (appProcess.isKilled) {
      return createPendingPromise();
    }
    this.assertReadable();
    return readValues();
  }

  private async runWrite(
    appProcess: AppProcess,
    applyWrite: () => void,
  ): Promise<void> {
    if (appProcess.isKilled) {
      return createPendingPromise();
    }
    this.writeCount += 1;
    const { scheduledKill } = this;
    if (scheduledKill && --scheduledKill.remainingWriteCount === 0) {
      if (scheduledKill.isApplied) {
        applyWrite();
      }
      this.killProcess();
      scheduledKill.onKill();
    } else if (this.writeDelayMs > 0) {
      await waitForDelay(this.writeDelayMs);
    }
    if (appProcess.isKilled) {
      return createPendingPromise();
    }
    this.assertWritable();
    applyWrite();
  }
}
