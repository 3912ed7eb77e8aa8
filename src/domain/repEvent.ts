export type RepSource = 'tap' | 'addFive' | 'remove' | 'timer' | 'manual';

/** The highest count of one exercise on one date. */
export const MAX_DAILY_REPS = 9_999;

/** One change of a count. Its storage key holds its exercise and date. */
export interface RepEvent {
  /** A non-zero integer. */
  delta: number;
  /** Epoch milliseconds. */
  at: number;
  /** The local hour at `at`, fixed when the event is stored. */
  hour: number;
  source: RepSource;
}
