import type { ExerciseCategory } from './exercise';
import type { LocalDate } from './localDate';

export const WIDGET_STATES = [
  'noExercises',
  'inProgress',
  'allDone',
  'restDay',
] as const;
export type WidgetState = (typeof WIDGET_STATES)[number];

export interface WidgetSegment {
  category: ExerciseCategory;
  /** 0 to 1. */
  fraction: number;
}

/** What the widget shows on one date. It holds aggregates and no exercise names. */
export interface WidgetEntry {
  localDate: LocalDate;
  state: WidgetState;
  /** 0 to 100. */
  percentage: number;
  /** Translated, such as "56%". */
  percentageText: string;
  /** Translated, such as "1 of 4 done" or "Rest day". */
  summaryText: string;
  /** One per due exercise. With a long list, distant dates have none. */
  segments: WidgetSegment[];
}

/** Both native widgets render the entry for the device's current date. */
export interface WidgetSnapshot {
  /** Translated, such as "Today". */
  title: string;
  /** Translated text for a date that has no entry. */
  expiredText: string;
  /** Consecutive dates from today. */
  entries: WidgetEntry[];
}
