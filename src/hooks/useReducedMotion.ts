import { useContext } from 'react';
import { ReducedMotionContext } from '../theme/ReducedMotionProvider';

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
