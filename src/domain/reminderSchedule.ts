import { getReps } from './daySummary';
import { getDailyTarget, isGoalDue } from './goal';
import type { LocalDate } from './localDate';
import { getTimestamp } from './localTime';
import { getMinuteEnd, type TimerSession } from './timer';
import type { TrainingDay } from './trainingDay';

/** Android allows 50 pending notifications, and iOS 64. */
const MAX_REMINDER_COUNT = 30;
/** Enough dates to hold `MAX_REMINDER_COUNT` reminders with one training day a week. */
export const REMINDER_LOOKAHEAD_DAYS = MAX_REMINDER_COUNT * 7;

interface ReminderTime {
  localDate: LocalDate;
  timestamp: number;
}

interface ReminderInputs {
  /** Consecutive dates from today. */
  days: readonly TrainingDay[];
  runningSession: TimerSession | undefined;
  reminderHour: number;
  timeZone: string;
  now: number;
}

/**
 * The instant at which `runningSession` completes the last unfinished goal of
 * `day`. It is `Infinity` if the timer alone cannot, or if no goal is unfinished.
 */
export function predictCompletionTime(
  day: TrainingDay,
  runningSession: TimerSession | undefined,
): number {
  if (!runningSession) {
    return Infinity;
  }
  let completionTime = Infinity;
  for (const goal of day.goals.values()) {
    const remainingReps =
      getDailyTarget(goal) - getReps(day.summary, goal.exerciseId);
    if (isGoalDue(goal, day.weekday) && remainingReps > 0) {
      if (goal.exerciseId !== runningSession.exerciseId) {
        return Infinity;
      }
      completionTime = getMinuteEnd(runningSession, remainingReps);
    }
  }
  return completionTime;
}

/** The reminders that should be pending, earliest first. */
export function listReminderTimes({
  days,
  runningSession,
  reminderHour,
  timeZone,
  now,
}: ReminderInputs): ReminderTime[] {
  const reminderTimes: ReminderTime[] = [];
  for (const day of days.filter(({ status }) => status === 'incomplete')) {
    const { localDate } = day;
    const timestamp = getTimestamp({ localDate, hour: reminderHour }, timeZone);
    // A timer that still runs on a later date was probably forgotten, so it affects only today.
    const isCompletedByTimer =
      day === days[0] &&
      predictCompletionTime(day, runningSession) <= timestamp;
    if (timestamp > now && !isCompletedByTimer) {
      reminderTimes.push({ localDate, timestamp });
    }
    if (reminderTimes.length === MAX_REMINDER_COUNT) {
      break;
    }
  }
  return reminderTimes;
}
