import type { LocalDate } from '../../src/domain/localDate';
import type { Clock } from '../../src/services/Clock';
import type {
  PermissionStatus,
  Reminder,
  Reminders,
} from '../../src/services/Reminders';
import { FailingFake } from './FailingFake';

/** Android's limit. iOS allows 64. */
const MAX_PENDING_COUNT = 50;

export class FakeReminders extends FailingFake implements Reminders {
  permissionStatus: PermissionStatus = 'notDetermined';
  /** The answer to the system prompt, which appears only while the status is `notDetermined`. */
  promptResult: PermissionStatus = 'granted';
  isExactAlarmAllowed = true;
  /** The name of each method that was called, oldest first. */
  readonly calls: string[] = [];
  private pendingReminders: Reminder[] = [];
  private deliveredReminders: Reminder[] = [];
  private readonly clock: Clock;

  constructor(clock: Clock) {
    super();
    this.clock = clock;
  }

  scheduleReminder(reminder: Reminder): Promise<void> {
    return this.recordCall('scheduleReminder', () => {
      if (reminder.timestamp <= this.clock.getNow()) {
        throw new RangeError(
          `timestamp must be in the future, received ${reminder.timestamp}`,
        );
      }
      this.removePendingReminder(reminder.localDate);
      if (this.pendingReminders.length >= MAX_PENDING_COUNT) {
        throw new RangeError(
          `${MAX_PENDING_COUNT} reminders are already pending`,
        );
      }
      this.pendingReminders.push(reminder);
      this.pendingReminders.sort(
        (first, second) => first.timestamp - second.timestamp,
      );
    });
  }

  cancelReminder(localDate: LocalDate): Promise<void> {
    return this.recordCall('cancelReminder', () =>
      this.removePendingReminder(localDate),
    );
  }

  getPendingDates(): Promise<LocalDate[]> {
    return this.recordCall('getPendingDates', () =>
      this.pendingReminders.map(reminder => reminder.localDate),
    );
  }

  requestPermission(): Promise<PermissionStatus> {
    return this.recordCall('requestPermission', () => {
      if (this.permissionStatus === 'notDetermined') {
        this.permissionStatus = this.promptResult;
      }
      return this.permissionStatus;
    });
  }

  getPermissionStatus(): Promise<PermissionStatus> {
    return this.recordCall('getPermissionStatus', () => this.permissionStatus);
  }

  openNotificationSettings(): Promise<void> {
    return this.recordCall('openNotificationSettings', () => undefined);
  }

  canScheduleExactly(): Promise<boolean> {
    return this.recordCall(
      'canScheduleExactly',
      () => this.isExactAlarmAllowed,
    );
  }

  openAlarmSettings(): Promise<void> {
    return this.recordCall('openAlarmSettings', () => undefined);
  }

  /** Earliest first. */
  getPendingReminders(): Reminder[] {
    this.deliverDueReminders();
    return [...this.pendingReminders];
  }

  /** The reminders whose timestamp the clock reached while they were pending. */
  getDeliveredReminders(): Reminder[] {
    this.deliverDueReminders();
    return [...this.deliveredReminders];
  }

  /** Replaces both lists with ones that the getters returned earlier. */
  restoreReminders(pending: Reminder[], delivered: Reminder[]): void {
    this.pendingReminders = [...pending];
    this.deliveredReminders = [...delivered];
  }

  private recordCall<Result>(
    methodName: keyof Reminders,
    operation: () => Result,
  ): Promise<Result> {
    this.calls.push(methodName);
    this.deliverDueReminders();
    return this.runOperation(methodName, operation);
  }

  private removePendingReminder(localDate: LocalDate): void {
    this.pendingReminders = this.pendingReminders.filter(
      reminder => reminder.localDate !== localDate,
    );
  }

  private deliverDueReminders(): void {
    const now = this.clock.getNow();
    const dueReminders = this.pendingReminders.filter(
      reminder => reminder.timestamp <= now,
    );
    this.pendingReminders.splice(0, dueReminders.length);
    if (this.permissionStatus !== 'denied') {
      this.deliveredReminders.push(...dueReminders);
    }
  }
}
