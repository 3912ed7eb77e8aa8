import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModalProps } from '../../components/common/AppModal';
import { OptionSheet } from '../../components/common/OptionSheet';
import { COUNT_GESTURES } from '../../domain/settings';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

export function CountGestureSheet(modalProps: ModalProps): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const selectedGesture = useStoreValue(
    settingsStore,
    state => state.settings.countGesture,
  );
  return (
    <OptionSheet
      {...modalProps}
      title={t('counter.countWith')}
      options={COUNT_GESTURES.map(value => ({
        value,
        label: t(`counter.gestures.${value}.name`),
        description: t(`counter.gestures.${value}.description`),
      }))}
      value={selectedGesture}
      onChange={countGesture =>
        settingsStore.getState().updateSettings({ countGesture })
      }
    />
  );
}
