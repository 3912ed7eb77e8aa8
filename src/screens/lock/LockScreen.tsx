import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { BIOMETRY_ICONS } from '../../components/lock/biometryIcons';
import { PasscodeForm } from '../../components/lock/PasscodeForm';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { ForgottenPasscodeDialog } from './ForgottenPasscodeDialog';
import { useVerificationPrompt } from './useVerificationPrompt';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { lockStore, settingsStore, toastStore } = useStores();
  const { unlockWithBiometrics, unlockWithPasscode } = lockStore.getState();
  const prompt = useVerificationPrompt(unlockWithPasscode);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const areBiometricsOn = useStoreValue(
    settingsStore,
    state => state.settings.biometrics,
  );
  const biometryType = useStoreValue(lockStore, state =>
    areBiometricsOn ? state.biometryType : null,
  );
  // Toasts wait for the unlock, but a Delete all that started here must report its failure here.
  const deleteFailure = useStoreValue(toastStore, state =>
    state.toasts.find(toast => toast.message === t('app.deleteFailed')),
  );

  return (
    <Screen>
      <PasscodeForm
        {...prompt}
        title={t('lock.enterPasscode')}
        errorMessage={prompt.errorMessage ?? deleteFailure?.message}
        extraKey={
          biometryType
            ? {
                label: t(`lock.biometrics.${biometryType}.use`),
                icon: BIOMETRY_ICONS[biometryType],
                onPress: () => void unlockWithBiometrics(),
              }
            : undefined
        }
        footer={
          <Button
            label={t('lock.forgotten.title')}
            variant="text"
            size="medium"
            onPress={() => setIsDialogVisible(true)}
          />
        }
      />
      <ForgottenPasscodeDialog
        isVisible={isDialogVisible}
        biometryType={biometryType}
        onClose={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}
