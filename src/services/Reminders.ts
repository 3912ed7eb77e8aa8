import type { LocalDate } from '../domain/localDate';

/** `denied` includes a blocked Android channel. */
export type PermissionStatus = 'granted' | 'denied' | 'notDetermined';

export interface Reminder {
  /** The reminder's identity: there is at most one per date. */
  localDate: LocalDate;
  /** Epoch milliseconds, in the future. */
  timestamp: number;
  title: string;
  body: string;
  /** The translated name that Android lists in its notification settings. */
  channelName: string;
}

export interface Reminders {
  /** Replaces a pending reminder with the same `localDate`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(localDate: LocalDate): Promise<void>;
  getPendingDates(): Promise<LocalDate[]>;
  requestPermission(): Promise<PermissionStatus>;
  getPermissionStatus(): Promise<PermissionStatus>;
  openNotificationSettings(): Promise<void>;
  /** False when Android may deliver a reminder up to an hour late. */
  canScheduleExactly(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
}
