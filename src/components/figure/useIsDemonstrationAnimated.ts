import { findDemonstration } from '../../data/demonstrations/findDemonstration';
import { useReducedMotion } from '../../hooks/useReducedMotion';

/** False for a custom exercise and under reduced motion. */
export function useIsDemonstrationAnimated(exerciseId: string): boolean {
  const isMotionReduced = useReducedMotion();
  return !isMotionReduced && findDemonstration(exerciseId) !== undefined;
}
