import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { isLocalDate } from '../../domain/localDate';
import type { PermissionStatus, Reminder, Reminders } from '../Reminders';

const CHANNEL_ID = 'evening-reminder';
/** A white-on-transparent drawable. Android draws the default, the launcher icon, as a solid shape. */
const SMALL_ICON_NAME = 'ic_notification';

async function resolvePermissionStatus({
  authorizationStatus,
}: NotificationSettings): Promise<PermissionStatus> {
  // NOT_DETERMINED is -1, which is truthy. Android reports DENIED before its first prompt.
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'notDetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

async function canScheduleExactly(): Promise<boolean> {
  // The library reports ENABLED on iOS and before Android 12.
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED;
}

async function scheduleReminder({
  localDate,
  timestamp,
  title,
  body,
  channelName,
}: Reminder): Promise<void> {
  // Android drops a notification without a channel. Creating it again updates its name.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  // An exact alarm without the permission silently schedules nothing.
  const alarmType = (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      // A trigger replaces a pending one with the same id.
      id: localDate,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON_NAME,
        // Without this action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: alarmType },
    },
  );
}

export function createDeviceReminders(): Reminders {
  return {
    scheduleReminder,
    cancelReminder: localDate => notifee.cancelTriggerNotification(localDate),
    getPendingDates: async () =>
      (await notifee.getTriggerNotificationIds()).filter(isLocalDate),
    requestPermission: async () =>
      resolvePermissionStatus(await notifee.requestPermission()),
    getPermissionStatus: async () =>
      resolvePermissionStatus(await notifee.getNotificationSettings()),
    // The library's function does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
    canScheduleExactly,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
