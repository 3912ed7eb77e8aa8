import { countCollectedExercises, type GoalRevision } from './goal';
import type { LocalDate } from './localDate';

export const MAX_BACKUP_MEGABYTES = 200;

export type BackupOperation = 'backup' | 'csv' | 'validation' | 'restore';

export type BackupFailureReason =
  | 'empty'
  | 'tooLarge'
  | 'foreignFormat'
  | 'newerVersion'
  | 'truncated'
  | 'invalidLine'
  | 'duplicateLine'
  | 'unorderedLine'
  | 'missingLine'
  | 'countMismatch'
  | 'fileChanged'
  | 'diskFull'
  | 'readFailed'
  | 'writeFailed';

export interface BackupFailure {
  reason: BackupFailureReason;
  /** One-based, counting blank lines. */
  lineNumber?: number;
}

/** The extent of a history, in a backup or on the device. */
export interface HistoryOverview {
  /** The first and last active day, or `null` without one. */
  dateRange: { startDate: LocalDate; endDate: LocalDate } | null;
  activeDayCount: number;
  totalReps: number;
  exerciseCount: number;
}

export interface DayTotal {
  localDate: LocalDate;
  totalReps: number;
}

/** `days` must be in date order. */
export function createHistoryOverview(
  days: readonly DayTotal[],
  goalRevisions: readonly GoalRevision[],
): HistoryOverview {
  const activeDays = days.filter(day => day.totalReps > 0);
  const startDate = activeDays.at(0)?.localDate;
  const endDate = activeDays.at(-1)?.localDate;
  return {
    dateRange: startDate && endDate ? { startDate, endDate } : null,
    activeDayCount: activeDays.length,
    totalReps: activeDays.reduce((total, day) => total + day.totalReps, 0),
    exerciseCount: countCollectedExercises(goalRevisions),
  };
}
