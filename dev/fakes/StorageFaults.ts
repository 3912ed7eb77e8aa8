/** The fault controls that the in-memory storage and the browser storage share. */
export abstract class StorageFaults {
  shouldFailReads = false;
  /** Applies to `setMany`, `removeMany` and `clear`, when their delay ends. */
  shouldFailWrites = false;
  /** A write is applied when its delay ends. 0 starts no timer. */
  writeDelayMs = 0;

  protected assertReadable(): void {
    if (this.shouldFailReads) {
      throw new Error('storage read failed: shouldFailReads is true');
    }
  }

  protected assertWritable(): void {
    if (this.shouldFailWrites) {
      throw new Error('storage write failed: shouldFailWrites is true');
    }
  }
}
