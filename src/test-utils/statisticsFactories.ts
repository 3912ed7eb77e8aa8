import { getGoalsInForce, type GoalRevision } from '../domain/goal';
import { buildHistory } from '../domain/history';
import { parseLocalDate, type LocalDate } from '../domain/localDate';
import type { RepEvent } from '../domain/repEvent';
import type { Timeline } from '../domain/statistics/statsRange';
import { getTrainingDay, type TrainingRecords } from '../domain/trainingDay';
import { appendEvents, createDayLog, type DayLog } from '../storage/dayLog';

interface DatedRepEvent extends RepEvent {
  exerciseId: string;
  localDate: LocalDate;
}

/** Applies `events` in order, as counting does. */
export function createRecordsFromEvents(
  goalRevisions: GoalRevision[],
  events: DatedRepEvent[],
  restDates: LocalDate[] = [],
): TrainingRecords {
  const dayLogs = new Map<LocalDate, DayLog>();
  for (const { exerciseId, localDate, ...event } of events) {
    const goals = getGoalsInForce(goalRevisions, localDate);
    const { dayLog } = appendEvents(
      dayLogs.get(localDate) ?? createDayLog(localDate, new Map(), goals),
      exerciseId,
      [event],
      goals.get(exerciseId),
    );
    dayLogs.set(localDate, dayLog);
  }
  return {
    goalRevisions,
    restDates: new Set(restDates),
    summaries: new Map(
      [...dayLogs].map(([localDate, { summary }]) => [localDate, summary]),
    ),
  };
}

export function createTimeline(
  records: TrainingRecords,
  todayDate: string,
): Timeline {
  const localDate = parseLocalDate(todayDate);
  return {
    history: buildHistory(records, localDate),
    today: getTrainingDay(records, localDate),
  };
}
