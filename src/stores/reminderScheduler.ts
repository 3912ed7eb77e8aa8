import type { LocalDate } from '../domain/localDate';
import type { Reminder } from '../services/Reminders';
import type { Services } from '../services/Services';

interface ReminderScheduler {
  /** Makes `expectedReminders` the only pending ones, with calls only for those that differ. */
  reconcileReminders: (
    expectedReminders: readonly Reminder[],
    signal: AbortSignal,
  ) => Promise<void>;
  /** Makes the next reconciliation schedule every reminder again. */
  clearCache: () => void;
}

export function createReminderScheduler({
  clock,
  reminders,
}: Services): ReminderScheduler {
  // The service reports only dates, so the first reconciliation of a launch replaces every reminder.
  const scheduledJsonByDate = new Map<LocalDate, string>();

  return {
    clearCache: () => scheduledJsonByDate.clear(),

    reconcileReminders: async (expectedReminders, signal) => {
      const pendingDates = await reminders.getPendingDates();
      const expectedDates = expectedReminders.map(({ localDate }) => localDate);
      for (const localDate of pendingDates) {
        if (!expectedDates.includes(localDate) && !signal.aborted) {
          await reminders.cancelReminder(localDate);
        }
      }
      for (const reminder of expectedReminders) {
        const { localDate, timestamp } = reminder;
        const json = JSON.stringify(reminder);
        const isScheduled =
          pendingDates.includes(localDate) &&
          scheduledJsonByDate.get(localDate) === json;
        // `timestamp` can pass during the calls above, and the service rejects a past one.
        if (!isScheduled && timestamp > clock.getNow() && !signal.aborted) {
          await reminders.scheduleReminder(reminder);
          scheduledJsonByDate.set(localDate, json);
        }
      }
    },
  };
}
