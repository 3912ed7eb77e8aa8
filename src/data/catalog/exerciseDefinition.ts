import type { Exercise } from '../../domain/exercise';

export type Muscle =
  | 'chest'
  | 'back'
  | 'upperBack'
  | 'lowerBack'
  | 'shoulders'
  | 'biceps'
  | 'triceps'
  | 'forearms'
  | 'abs'
  | 'obliques'
  | 'hips'
  | 'glutes'
  | 'quads'
  | 'hamstrings'
  | 'innerThighs'
  | 'calves'
  | 'shins'
  | 'fullBody';

export type Equipment =
  | 'none'
  | 'mat'
  | 'wall'
  | 'chair'
  | 'towel'
  | 'bench'
  | 'box'
  | 'stairs'
  | 'band'
  | 'pullUpBar'
  | 'lowBar'
  | 'parallelBars'
  | 'abWheel'
  | 'jumpRope'
  | 'battleRopes'
  | 'dumbbells'
  | 'barbell'
  | 'kettlebell'
  | 'cable'
  | 'machine'
  | 'treadmill'
  | 'bicycle'
  | 'pool';

/** An entry of a file in `exercises/`, which implies the category. */
export interface ExerciseDefinition extends Omit<Exercise, 'category'> {
  /** One to three muscles that are worked or stretched, the main one first. */
  muscles: readonly Muscle[];
  equipment: Equipment;
  /**
   * A beginner's goal. `repsPerSet` is in minutes for a `timed` exercise, and
   * `setsPerDay` is even where the how-to switches sides after each set.
   */
  defaultGoal: { repsPerSet: number; setsPerDay: number };
}
