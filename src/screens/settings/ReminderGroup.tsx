import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SwitchRow } from '../../components/common/SwitchRow';
import { REMINDER_HOURS } from '../../domain/settings';
import { useFormatters } from '../../hooks/useFormatters';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { spacing } from '../../theme/spacing';

export function ReminderGroup(): ReactElement {
  const { t } = useTranslation();
  const { formatHour } = useFormatters();
  const { reminderStore, settingsStore } = useStores();
  const settings = useStoreValue(settingsStore, state => state.settings);
  const { canScheduleExactly, hasSyncError, openAlarmSettings, requestSync } =
    useStoreValue(reminderStore, state => state);
  const { updateSettings } = settingsStore.getState();
  return (
    <ListGroup label={t('settings.groups.reminder')}>
      <View style={styles.controls}>
        <SwitchRow
          icon={Bell}
          label={t('reminder.name')}
          description={t('reminder.description')}
          isOn={settings.reminderOn}
          onChange={reminderOn => updateSettings({ reminderOn })}
        />
        <SegmentedControl
          label={t('reminder.time')}
          options={REMINDER_HOURS.map(value => ({
            value,
            label: formatHour(value),
          }))}
          value={settings.reminderHour}
          onChange={reminderHour => updateSettings({ reminderHour })}
        />
      </View>
      {settings.reminderOn && hasSyncError && (
        <ListRow
          isDestructive
          icon={TriangleAlert}
          label={t('reminder.syncError.label')}
          description={t('reminder.syncError.description')}
          accessory={null}
          onPress={requestSync}
        />
      )}
      {settings.reminderOn && !canScheduleExactly && (
        <ListRow
          icon={AlarmClock}
          label={t('reminder.exactAlarm.label')}
          description={t('reminder.exactAlarm.description')}
          onPress={openAlarmSettings}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.lg },
});
