import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList } from '../../components/common/DividedList';
import { ListRow } from '../../components/common/ListRow';
import { SwitchRow } from '../../components/common/SwitchRow';
import { BIOMETRY_ICONS } from '../../components/lock/biometryIcons';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

export function LockSettingsRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lockStore, settingsStore } = useStores();
  const isLockOn = useStoreValue(lockStore, state => state.isLockOn);
  const biometryType = useStoreValue(lockStore, state => state.biometryType);
  const isPasscodeMissing = useStoreValue(
    lockStore,
    state => state.isPasscodeMissing,
  );
  const areBiometricsOn = useStoreValue(
    settingsStore,
    state => state.settings.biometrics,
  );
  return (
    <DividedList>
      <SwitchRow
        icon={Lock}
        label={t('lock.appLock')}
        description={isPasscodeMissing ? t('lock.passcodeMissing') : undefined}
        isOn={isLockOn}
        onChange={isOn =>
          navigation.navigate('Passcode', {
            purpose: isOn ? 'setUp' : 'turnOff',
          })
        }
      />
      {isLockOn && biometryType && (
        <SwitchRow
          icon={BIOMETRY_ICONS[biometryType]}
          label={t(`lock.biometrics.${biometryType}.name`)}
          description={t('lock.biometrics.description')}
          isOn={areBiometricsOn}
          onChange={isOn =>
            void lockStore.getState().setBiometricsEnabled(isOn)
          }
        />
      )}
      {isLockOn && (
        <ListRow
          icon={KeyRound}
          label={t('lock.flows.change.title')}
          onPress={() => navigation.navigate('Passcode', { purpose: 'change' })}
        />
      )}
    </DividedList>
  );
}
