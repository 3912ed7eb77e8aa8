import HapticFeedback, {
  type HapticEvent,
  type HapticFeedbackTypes,
  type HapticOptions,
} from 'react-native-haptic-feedback';
import type { HapticKind, Haptics } from '../Haptics';

// The library's default type, `selection`, is too faint to feel during a rep.
const FEEDBACK_TYPES: Record<
  Exclude<HapticKind, 'goal'>,
  keyof typeof HapticFeedbackTypes
> = {
  rep: 'impactMedium',
  addFive: 'impactHeavy',
  remove: 'impactLight',
  set: 'notificationSuccess',
  restEnd: 'notificationWarning',
  error: 'notificationError',
};

/** Two pulses and a long vibration: no built-in type is stronger than a set's. */
const GOAL_PATTERN: HapticEvent[] = [
  { time: 0, type: 'transient', intensity: 0.7, sharpness: 0.6 },
  { time: 110, type: 'transient', intensity: 1, sharpness: 0.8 },
  {
    time: 220,
    type: 'continuous',
    duration: 250,
    intensity: 1,
    sharpness: 0.4,
  },
];

// Without this, Android vibrates only when the ringer is not silent.
const OPTIONS: HapticOptions = { ignoreAndroidSystemSettings: true };

export function createDeviceHaptics(): Haptics {
  return {
    // The library catches native errors in both calls.
    triggerHaptic: kind => {
      if (kind === 'goal') {
        HapticFeedback.triggerPattern(GOAL_PATTERN, OPTIONS);
      } else {
        HapticFeedback.trigger(FEEDBACK_TYPES[kind], OPTIONS);
      }
    },
  };
}
