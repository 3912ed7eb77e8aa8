// Hermes has no `crypto`. This import installs the `getRandomValues` that `randomBytes` calls.
import 'react-native-get-random-values';
import { randomBytes } from '@noble/hashes/utils.js';
import type { SecureRandom } from '../SecureRandom';

export function createDeviceSecureRandom(): SecureRandom {
  return { getRandomBytes: randomBytes };
}
