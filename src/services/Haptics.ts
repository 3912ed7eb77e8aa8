export type HapticKind =
  'rep' | 'addFive' | 'remove' | 'set' | 'goal' | 'restEnd' | 'error';

export interface Haptics {
  /** Returns at once and never throws. */
  triggerHaptic(kind: HapticKind): void;
}
