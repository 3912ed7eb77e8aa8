import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModalProps } from '../../components/common/AppModal';
import { OptionSheet } from '../../components/common/OptionSheet';
import { REST_TIMER_SECONDS } from '../../domain/settings';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

export function formatRestTimerSetting(
  t: TFunction,
  restTimerSeconds: number,
): string {
  return restTimerSeconds === 0
    ? t('common.off')
    : t('common.secondsShort', { count: restTimerSeconds });
}

export function RestTimerSheet(modalProps: ModalProps): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const selectedSeconds = useStoreValue(
    settingsStore,
    state => state.settings.restTimerSeconds,
  );
  return (
    <OptionSheet
      {...modalProps}
      title={t('counter.restTimer')}
      options={REST_TIMER_SECONDS.map(value => ({
        value,
        label: formatRestTimerSetting(t, value),
      }))}
      value={selectedSeconds}
      onChange={restTimerSeconds =>
        settingsStore.getState().updateSettings({ restTimerSeconds })
      }
    />
  );
}
