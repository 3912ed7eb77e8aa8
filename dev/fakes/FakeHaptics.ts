import type { HapticKind, Haptics } from '../../src/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly triggeredKinds: HapticKind[] = [];

  triggerHaptic(kind: HapticKind): void {
    this.triggeredKinds.push(kind);
  }
}
