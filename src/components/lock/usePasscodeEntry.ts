import { useState } from 'react';
import { PASSCODE_LENGTH } from '../../domain/lock';
import { useTimeout } from '../../hooks/useTimeout';

const CLEAR_DELAY_MS = 300;
const EMPTY_ENTRY = { digits: '', isRejected: false };

interface PasscodeEntry {
  digitCount: number;
  isRejected: boolean;
  addDigit: (digit: string) => void;
  deleteDigit: () => void;
}

/**
 * Submits on the last digit. The complete entry stays visible for a moment,
 * and a key pressed in that time already belongs to the next one.
 */
export function usePasscodeEntry(
  onSubmit: (passcode: string) => boolean,
): PasscodeEntry {
  const [entry, setEntry] = useState(EMPTY_ENTRY);
  const isComplete = entry.digits.length === PASSCODE_LENGTH;
  const pendingDigits = isComplete ? '' : entry.digits;

  useTimeout(() => setEntry(EMPTY_ENTRY), isComplete ? CLEAR_DELAY_MS : null);

  return {
    digitCount: entry.digits.length,
    isRejected: entry.isRejected,
    addDigit: digit => {
      const digits = pendingDigits + digit;
      const isRejected = digits.length === PASSCODE_LENGTH && !onSubmit(digits);
      setEntry({ digits, isRejected });
    },
    deleteDigit: () =>
      setEntry({ digits: pendingDigits.slice(0, -1), isRejected: false }),
  };
}
