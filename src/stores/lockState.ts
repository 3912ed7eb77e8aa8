import type { BiometryType } from '../services/Biometrics';

/** The app is visible in `unlocked` only. */
export type LockStatus =
  /** The keychain has not answered yet. */
  | 'loading'
  | 'readFailed'
  | 'locked'
  /** Biometrics have confirmed a trainee who forgot the passcode and now chooses a new one. */
  | 'resetting'
  /** In the background with the lock on, so that a resume that locks has no stale frame to show. */
  | 'covered'
  | 'unlocked';

export interface LockoutStatus {
  failureCount: number;
  /** Rounded up. Every passcode is refused while it is above 0. */
  waitSeconds: number;
}

export interface LockState extends LockoutStatus {
  status: LockStatus;
  /** The keychain holds a passcode hash. */
  isLockOn: boolean;
  /** This launch turned the lock off, because the keychain item was missing. */
  isPasscodeMissing: boolean;
  /** `null` when the device has no enrolled sensor. */
  biometryType: BiometryType | null;
  /** Reads the keychain. Also the retry after `readFailed`. */
  loadLock: () => Promise<void>;
  /** Counts a wrong `passcode` toward the wait. Returns false during the wait. */
  verifyPasscode: (passcode: string) => boolean;
  unlockWithPasscode: (passcode: string) => boolean;
  unlockWithBiometrics: () => Promise<void>;
  /** Changes `locked` to `resetting` after a successful biometric prompt. */
  startPasscodeReset: () => Promise<void>;
  cancelPasscodeReset: () => void;
  /** Turns the lock on or replaces its passcode, and ends a reset. Rejects if the keychain fails. */
  savePasscode: (passcode: string) => Promise<void>;
  /** Rejects if the keychain fails, and the lock stays on. */
  turnOffLock: () => Promise<void>;
  /** Biometrics can reset the passcode, so turning them on takes a successful prompt. */
  setBiometricsEnabled: (isEnabled: boolean) => Promise<void>;
}
