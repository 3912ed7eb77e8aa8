import { createPasscodeHash, matchesPasscodeHash } from '../passcodeHash';

// The digest is the output of `printf 00ff100427 | sha256sum`.
const PASSCODE_HASH =
  'sha256:00ff10:33d51adc7cadb7b92f1bc6a24aa03ad47f1e72f2abb58cea8885adc3a299bea3';

it('hashes the hexadecimal salt followed by the passcode', () => {
  expect(createPasscodeHash('0427', Uint8Array.of(0, 255, 16))).toBe(
    PASSCODE_HASH,
  );
});

it('matches the hashed passcode', () => {
  expect(matchesPasscodeHash('0427', PASSCODE_HASH)).toBe(true);
});

it.each(['0428', '427', ''])('does not match the passcode "%s"', passcode => {
  expect(matchesPasscodeHash(passcode, PASSCODE_HASH)).toBe(false);
});

it.each(['', '0427', 'sha256::'])(
  'does not match the malformed hash "%s"',
  hash => {
    expect(matchesPasscodeHash('0427', hash)).toBe(false);
  },
);
