import type { WakeLock } from '../../src/services/WakeLock';

export class FakeWakeLock implements WakeLock {
  isKeepAwakeEnabled = false;

  setKeepAwake(isEnabled: boolean): void {
    this.isKeepAwakeEnabled = isEnabled;
  }
}
