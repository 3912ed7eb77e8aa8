export type BiometryType = 'faceId' | 'touchId' | 'generic';

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves to `null` when no sensor is available or enrolled. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Resolves to false on a cancel or any failure. */
  authenticateUser(prompt: BiometricPrompt): Promise<boolean>;
}
