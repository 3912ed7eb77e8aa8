import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../components/common/DetailHeader';
import { Screen } from '../../components/common/Screen';
import {
  PasscodeForm,
  type PasscodePrompt,
} from '../../components/lock/PasscodeForm';
import { useStores } from '../../hooks/useStores';
import type { RootStackParamList } from '../../navigation/routes';
import { useVerificationPrompt } from './useVerificationPrompt';

type Step = 'verify' | 'choose' | 'confirm';

interface PasscodeFlowProps {
  purpose: RootStackParamList['Passcode']['purpose'] | 'reset';
  onCancel: () => void;
  onComplete?: () => void;
}

export function PasscodeFlow({
  purpose,
  onCancel,
  onComplete,
}: PasscodeFlowProps): ReactElement {
  const { t } = useTranslation();
  const { feedbackPlayer, lockStore, toastStore } = useStores();
  const { savePasscode, turnOffLock, verifyPasscode } = lockStore.getState();
  const [step, setStep] = useState<Step>(
    purpose === 'change' || purpose === 'turnOff' ? 'verify' : 'choose',
  );
  const [chosenPasscode, setChosenPasscode] = useState('');
  const [error, setError] = useState<'mismatch' | 'saveFailed'>();
  const [isSaving, setIsSaving] = useState(false);

  function showError(nextError: typeof error): void {
    feedbackPlayer.playFeedback('error');
    setError(nextError);
    setStep(purpose === 'turnOff' ? 'verify' : 'choose');
  }

  async function completeFlow(keychainWrite: Promise<void>): Promise<void> {
    setIsSaving(true);
    try {
      await keychainWrite;
    } catch {
      setIsSaving(false);
      showError('saveFailed');
      return;
    }
    toastStore.getState().showToast(t(`lock.flows.${purpose}.done`));
    onComplete?.();
  }

  function handleVerify(passcode: string): boolean {
    setError(undefined);
    if (!verifyPasscode(passcode)) {
      return false;
    }
    if (purpose === 'turnOff') {
      void completeFlow(turnOffLock());
    } else {
      setStep('choose');
    }
    return true;
  }

  function handleChoose(passcode: string): boolean {
    setError(undefined);
    setChosenPasscode(passcode);
    setStep('confirm');
    return true;
  }

  function handleConfirm(passcode: string): boolean {
    if (passcode !== chosenPasscode) {
      showError('mismatch');
      return false;
    }
    void completeFlow(savePasscode(passcode));
    return true;
  }

  const prompts: Record<Step, PasscodePrompt> = {
    verify: useVerificationPrompt(handleVerify),
    choose: { message: t('lock.setupWarning'), onSubmit: handleChoose },
    confirm: { message: t('lock.setupWarning'), onSubmit: handleConfirm },
  };
  const prompt = prompts[step];
  return (
    <Screen>
      <DetailHeader
        title={t(`lock.flows.${purpose}.title`)}
        onBack={onCancel}
      />
      <PasscodeForm
        {...prompt}
        title={t(`lock.steps.${step}`)}
        errorMessage={error ? t(`lock.${error}`) : prompt.errorMessage}
        isDisabled={isSaving || prompt.isDisabled}
      />
    </Screen>
  );
}
