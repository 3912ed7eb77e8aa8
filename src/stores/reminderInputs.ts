import { addDays } from '../domain/localDate';
import {
  listReminderTimes,
  predictCompletionTime,
  REMINDER_LOOKAHEAD_DAYS,
} from '../domain/reminderSchedule';
import { findRunningSession, type TimerSession } from '../domain/timer';
import type { Reminder } from '../services/Reminders';
import type { CoreStores } from './createCoreStores';
import type { StoreContext } from './storeContext';
import { subscribeToValue } from './subscribeToValue';
import type { TimerStore } from './timerStore';

/** A timer that may have been forgotten credits nothing, so it cannot complete the day. */
function findCreditingSession({
  sessions,
  forgottenTimer,
}: ReturnType<TimerStore['getState']>): TimerSession | undefined {
  return forgottenTimer ? undefined : findRunningSession(sessions);
}

/** The translated reminders that should be pending now. */
export function listExpectedReminders(
  { services: { clock }, i18n }: StoreContext,
  { activityStore, settingsStore, timerStore }: CoreStores,
): Reminder[] {
  const { reminderOn, reminderHour } = settingsStore.getState().settings;
  if (!reminderOn) {
    return [];
  }
  const { today, listDays } = activityStore.getState();
  const texts = {
    title: i18n.t('reminder.notification.title'),
    body: i18n.t('reminder.notification.body'),
    channelName: i18n.t('reminder.name'),
  };
  return listReminderTimes({
    days: listDays(
      today.localDate,
      addDays(today.localDate, REMINDER_LOOKAHEAD_DAYS),
    ),
    runningSession: findCreditingSession(timerStore.getState()),
    reminderHour,
    timeZone: clock.getTimeZone(),
    now: clock.getNow(),
  }).map(reminderTime => ({ ...reminderTime, ...texts }));
}

/**
 * Calls `listener` when the result of `listExpectedReminders` may have changed.
 * A rep or timer minute calls it only by changing today's status or predicted completion.
 */
export function subscribeToReminderInputs(
  { services: { clock } }: StoreContext,
  { activityStore, clockStore, settingsStore, timerStore }: CoreStores,
  listener: () => void,
): void {
  let timeZone = clock.getTimeZone();

  function listInputs(): unknown[] {
    const { settings, language } = settingsStore.getState();
    if (!settings.reminderOn) {
      return [];
    }
    const { today, history, goalRevisions, restDates } =
      activityStore.getState();
    return [
      settings.reminderHour,
      language,
      timeZone,
      today.localDate,
      today.status,
      predictCompletionTime(today, findCreditingSession(timerStore.getState())),
      goalRevisions,
      restDates,
      // After westward travel a later date can have reps, which load with the history.
      history === null,
    ];
  }

  let previousInputs = listInputs();
  function compareInputs(): void {
    const inputs = listInputs();
    if (
      inputs.length !== previousInputs.length ||
      inputs.some((input, index) => input !== previousInputs[index])
    ) {
      previousInputs = inputs;
      listener();
    }
  }

  activityStore.subscribe(compareInputs);
  clockStore.subscribe(() => {
    if (clock.getTimeZone() !== timeZone) {
      timeZone = clock.getTimeZone();
      compareInputs();
    }
  });
  settingsStore.subscribe(compareInputs);
  // A credited minute changes the session before it changes the count, so `creditedMinutes` is not observed here.
  subscribeToValue(
    timerStore,
    state => {
      const session = findCreditingSession(state);
      return session && `${session.exerciseId} ${session.startedAt}`;
    },
    compareInputs,
  );
}
