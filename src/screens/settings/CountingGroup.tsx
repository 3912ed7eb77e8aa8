import Hourglass from 'lucide-react-native/icons/hourglass';
import Pointer from 'lucide-react-native/icons/pointer';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { CountGestureSheet } from '../counter/CountGestureSheet';
import {
  formatRestTimerSetting,
  RestTimerSheet,
} from '../counter/RestTimerSheet';

export function CountingGroup(): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const settings = useStoreValue(settingsStore, state => state.settings);
  const { updateSettings } = settingsStore.getState();
  const [visibleSheet, setVisibleSheet] = useState<
    'countGesture' | 'restTimer' | null
  >(null);
  return (
    <>
      <ListGroup label={t('settings.groups.counting')}>
        <SwitchRow
          icon={Volume2}
          label={t('settings.sound')}
          // The ambient audio category obeys the silent switch on iOS.
          description={
            Platform.OS === 'ios' ? t('settings.silentModeNote') : undefined
          }
          isOn={settings.sound}
          onChange={sound => updateSettings({ sound })}
        />
        <SwitchRow
          icon={Vibrate}
          label={t('settings.haptics')}
          isOn={settings.haptics}
          onChange={haptics => updateSettings({ haptics })}
        />
        <ListRow
          icon={Pointer}
          label={t('counter.countWith')}
          value={t(`counter.gestures.${settings.countGesture}.name`)}
          onPress={() => setVisibleSheet('countGesture')}
        />
        <ListRow
          icon={Hourglass}
          label={t('counter.restTimer')}
          value={formatRestTimerSetting(t, settings.restTimerSeconds)}
          onPress={() => setVisibleSheet('restTimer')}
        />
      </ListGroup>
      <CountGestureSheet
        isVisible={visibleSheet === 'countGesture'}
        onClose={() => setVisibleSheet(null)}
      />
      <RestTimerSheet
        isVisible={visibleSheet === 'restTimer'}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}
