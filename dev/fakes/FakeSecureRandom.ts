import type { SecureRandom } from '../../src/services/SecureRandom';

/** Deterministic: every run gives the same bytes, and consecutive calls differ. */
export class FakeSecureRandom implements SecureRandom {
  private callCount = 0;

  getRandomBytes(byteCount: number): Uint8Array {
    this.callCount += 1;
    return Uint8Array.from(
      { length: byteCount },
      (_, index) => this.callCount + index,
    );
  }
}
