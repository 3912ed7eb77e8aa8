export const EXERCISE_CATEGORIES = [
  'upperBody',
  'lowerBody',
  'core',
  'cardio',
  'pilates',
  'yoga',
  'weights',
  'running',
] as const;
export type ExerciseCategory = (typeof EXERCISE_CATEGORIES)[number];

/** A `timed` exercise counts each full minute as one rep. */
export const EXERCISE_MODES = ['reps', 'timed'] as const;
export type ExerciseMode = (typeof EXERCISE_MODES)[number];

export interface Exercise {
  /** Part of storage keys and backups: letters, digits and hyphens, never changed. */
  id: string;
  category: ExerciseCategory;
  mode: ExerciseMode;
}

export interface CustomExercise extends Exercise {
  name: string;
  /** Epoch milliseconds. */
  createdAt: number;
}
