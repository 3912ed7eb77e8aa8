import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createDeviceReminders } from '../deviceReminders';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: jest.fn(),
    isChannelBlocked: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const REMINDER = {
  localDate: '2027-03-01',
  timestamp: 1_803_934_800_000,
  title: 'Tallybell',
  body: 'There is still time today.',
  channelName: 'Evening reminder',
};
const reminders = createDeviceReminders();

function setNativeSettings({
  status = 'AUTHORIZED',
  alarm = 'ENABLED',
  isChannelBlocked = false,
} = {}) {
  const settings = {
    authorizationStatus: AuthorizationStatus[status],
    android: { alarm: AndroidNotificationSetting[alarm] },
  };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);
}

beforeEach(() => {
  jest.clearAllMocks();
  setNativeSettings();
});

it('creates the channel before the trigger', async () => {
  await reminders.scheduleReminder(REMINDER);

  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: 'evening-reminder',
    name: 'Evening reminder',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  expect(notifee.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
    notifee.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

it.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])(
  'with exact alarms %s, schedules a %s trigger',
  async (alarm, expectedType) => {
    setNativeSettings({ alarm });

    await reminders.scheduleReminder(REMINDER);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      {
        id: '2027-03-01',
        title: 'Tallybell',
        body: 'There is still time today.',
        android: {
          channelId: 'evening-reminder',
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: 1_803_934_800_000,
        alarmManager: { type: AlarmType[expectedType] },
      },
    );
  },
);

it("cancels only the given date's trigger", async () => {
  await reminders.cancelReminder('2027-03-01');

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([
    ['2027-03-01'],
  ]);
});

it('lists the trigger ids that are dates', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['2027-03-01', 'other']);

  expect(await reminders.getPendingDates()).toEqual(['2027-03-01']);
});

describe.each(['getPermissionStatus', 'requestPermission'])(
  '%s',
  methodName => {
    it.each([
      [{ status: 'NOT_DETERMINED' }, 'notDetermined'],
      [{ status: 'DENIED' }, 'denied'],
      [{ status: 'AUTHORIZED' }, 'granted'],
      [{ status: 'PROVISIONAL' }, 'granted'],
      [{ status: 'AUTHORIZED', isChannelBlocked: true }, 'denied'],
    ])('reports %j as %s', async (settings, expectedStatus) => {
      setNativeSettings(settings);

      expect(await reminders[methodName]()).toBe(expectedStatus);
    });
  },
);

it('reads the permission status without a prompt', async () => {
  await reminders.getPermissionStatus();

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

it("opens the platform's notification settings", async () => {
  await reminders.openNotificationSettings();

  expect(
    Platform.select({
      ios: Linking.openSettings,
      android: notifee.openNotificationSettings,
    }),
  ).toHaveBeenCalledWith();
});

it('opens the exact alarm settings', async () => {
  await reminders.openAlarmSettings();

  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
});
