import { hasAnimation } from '../../data/demonstrations/findDemonstration';
import { useReducedMotion } from '../../hooks/useReducedMotion';

/** False for a still, for an exercise without a demonstration and under reduced motion. */
export function useIsDemonstrationAnimated(exerciseId: string): boolean {
  const isMotionReduced = useReducedMotion();
  return !isMotionReduced && hasAnimation(exerciseId);
}
