import { getReps, type DaySummary } from './daySummary';
import {
  getGoalsInForce,
  isGoalCompleted,
  isGoalDue,
  type GoalRevision,
  type GoalsInForce,
} from './goal';
import {
  getWeekday,
  listDates,
  type LocalDate,
  type Weekday,
} from './localDate';

/**
 * - `goal`: something is due, and all of it is completed.
 * - `rest`: not a goal day, and marked as rest or with no active exercise due.
 * - `incomplete`: something due is unfinished. A past date is missed; today is still open.
 * - `noGoal`: no exercise is active.
 */
export type DayStatus = 'goal' | 'rest' | 'incomplete' | 'noGoal';

/** A date's reps against that date's goals. */
export interface TrainingDay {
  localDate: LocalDate;
  goals: GoalsInForce;
  summary: DaySummary;
  isMarkedRest: boolean;
  weekday: Weekday;
  status: DayStatus;
  totalReps: number;
}

export interface TrainingRecords {
  /** Sorted by `effectiveDate`. */
  goalRevisions: readonly GoalRevision[];
  restDates: ReadonlySet<LocalDate>;
  summaries: ReadonlyMap<LocalDate, DaySummary>;
}

export function getTrainingDay(
  records: TrainingRecords,
  localDate: LocalDate,
  goals: GoalsInForce = getGoalsInForce(records.goalRevisions, localDate),
): TrainingDay {
  const summary = records.summaries.get(localDate) ?? [];
  const isMarkedRest = records.restDates.has(localDate);
  const weekday = getWeekday(localDate);
  return {
    localDate,
    goals,
    summary,
    isMarkedRest,
    weekday,
    status: getDayStatus({ goals, summary, isMarkedRest, weekday }),
    totalReps: summary.reduce((total, { reps }) => total + reps, 0),
  };
}

/** Every date from `startDate` to `endDate` inclusive, in one pass over the revisions. */
export function listTrainingDays(
  records: TrainingRecords,
  startDate: LocalDate,
  endDate: LocalDate,
): TrainingDay[] {
  let goals: GoalsInForce = new Map();
  let revisionIndex = 0;
  return listDates(startDate, endDate).map(localDate => {
    let revision = records.goalRevisions[revisionIndex];
    while (revision && revision.effectiveDate <= localDate) {
      goals = new Map(goals).set(revision.exerciseId, revision);
      revisionIndex += 1;
      revision = records.goalRevisions[revisionIndex];
    }
    return getTrainingDay(records, localDate, goals);
  });
}

function getDayStatus({
  goals,
  summary,
  isMarkedRest,
  weekday,
}: Omit<TrainingDay, 'localDate' | 'status' | 'totalReps'>): DayStatus {
  let hasActiveGoal = false;
  let hasDueGoal = false;
  let isEveryDueGoalCompleted = true;
  for (const goal of goals.values()) {
    hasActiveGoal ||= goal.active;
    if (isGoalDue(goal, weekday)) {
      hasDueGoal = true;
      isEveryDueGoalCompleted &&= isGoalCompleted(
        getReps(summary, goal.exerciseId),
        goal,
      );
    }
  }
  if (hasDueGoal && isEveryDueGoalCompleted) {
    return 'goal';
  }
  if (isMarkedRest || (hasActiveGoal && !hasDueGoal)) {
    return 'rest';
  }
  return hasDueGoal ? 'incomplete' : 'noGoal';
}
