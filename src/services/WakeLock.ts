/** Keeps the screen on. There is no reference count: the last call applies. */
export interface WakeLock {
  setKeepAwake(isEnabled: boolean): void;
}
