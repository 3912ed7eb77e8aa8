import type {
  BiometricPrompt,
  Biometrics,
  BiometryType,
} from '../../src/services/Biometrics';

export class FakeBiometrics implements Biometrics {
  /** `null` is a device with no enrolled sensor. */
  biometryType: BiometryType | null = 'faceId';
  /** While true, every prompt ends as a cancel or a mismatch does. */
  shouldFail = false;
  readonly prompts: BiometricPrompt[] = [];

  getBiometryType(): Promise<BiometryType | null> {
    return Promise.resolve(this.biometryType);
  }

  authenticateUser(prompt: BiometricPrompt): Promise<boolean> {
    this.prompts.push(prompt);
    return Promise.resolve(this.biometryType !== null && !this.shouldFail);
  }
}
