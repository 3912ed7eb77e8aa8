import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PasscodePrompt } from '../../components/lock/PasscodeForm';
import { MAX_FAILURE_COUNT } from '../../domain/lock';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

/** The prompt for the current passcode, with its failure count and countdown. */
export function useVerificationPrompt(
  verifyPasscode: (passcode: string) => boolean,
): PasscodePrompt {
  const { t } = useTranslation();
  const { lockStore } = useStores();
  const failureCount = useStoreValue(lockStore, state => state.failureCount);
  const waitSeconds = useStoreValue(lockStore, state => state.waitSeconds);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function handleSubmit(passcode: string): boolean {
    setHasSubmitted(true);
    return verifyPasscode(passcode);
  }

  if (waitSeconds > 0) {
    return {
      errorMessage: t('lock.waitCountdown', { seconds: waitSeconds }),
      announcement: t('lock.waitAnnouncement'),
      isDisabled: true,
      onSubmit: handleSubmit,
    };
  }
  return {
    errorMessage:
      hasSubmitted && failureCount > 0
        ? t('lock.wrongPasscode', { count: MAX_FAILURE_COUNT - failureCount })
        : undefined,
    onSubmit: handleSubmit,
  };
}
