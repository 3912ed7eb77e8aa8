import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const SALT_BYTE_COUNT = 16;

// There is no key stretching: it would take seconds on Hermes, and with 10,000
// possible passcodes the protection is the keychain and the lockout.
function hashPasscode(passcode: string, saltHex: string): string {
  const digest = sha256(utf8ToBytes(saltHex + passcode));
  return `sha256:${saltHex}:${bytesToHex(digest)}`;
}

/** Returns `sha256:<salt>:<digest>`, both in hexadecimal. */
export function createPasscodeHash(passcode: string, salt: Uint8Array): string {
  return hashPasscode(passcode, bytesToHex(salt));
}

/** A malformed `passcodeHash` matches no passcode. */
export function matchesPasscodeHash(
  passcode: string,
  passcodeHash: string,
): boolean {
  const [, saltHex = ''] = passcodeHash.split(':');
  return hashPasscode(passcode, saltHex) === passcodeHash;
}
