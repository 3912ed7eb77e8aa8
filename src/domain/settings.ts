import type { Language } from './language';
import type { PlateThemeId, RepSoundId, TouchEffectId } from './unlockableIds';

export const REMINDER_HOURS = [19, 20, 21, 22] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const COUNT_GESTURES = ['doubleTap', 'singleTouch'] as const;
/** 0 turns the rest timer off. */
export const REST_TIMER_SECONDS = [0, 30, 60, 90, 120, 180] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type CountGesture = (typeof COUNT_GESTURES)[number];

export interface Settings {
  reminderOn: boolean;
  reminderHour: (typeof REMINDER_HOURS)[number];
  sound: boolean;
  haptics: boolean;
  countGesture: CountGesture;
  restTimerSeconds: (typeof REST_TIMER_SECONDS)[number];
  theme: ThemePreference;
  language: Language | 'system';
  /** Only detects a keychain item lost in a device transfer. The item itself turns the lock on. */
  lockOn: boolean;
  biometrics: boolean;
  plateThemeId: PlateThemeId;
  soundId: RepSoundId;
  effectId: TouchEffectId;
}
