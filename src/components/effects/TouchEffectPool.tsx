import {
  useDeferredValue,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import type { TouchEffect } from '../../data/touchEffects/types';
import {
  TouchEffectInstance,
  type TouchEffectHandle,
} from './TouchEffectInstance';

/** At 4 reps a second, an instance is reused after 750 ms, as it fades out. */
const POOL_SIZE = 3;

interface TouchEffectPoolProps {
  ref: Ref<TouchEffectHandle>;
  effect: TouchEffect;
  isMotionReduced: boolean;
}

/** Each play restarts the instance that was played longest ago. */
export function TouchEffectPool({
  ref,
  effect,
  isMotionReduced,
}: TouchEffectPoolProps): ReactElement[] {
  // One instance mounts with the screen, and the others in a background render.
  const instanceCount = useDeferredValue(POOL_SIZE, 1);
  const instancesRef = useRef<(TouchEffectHandle | null)[]>([]);
  const playCountRef = useRef(0);

  useImperativeHandle(ref, () => ({
    playEffect(point) {
      const index = playCountRef.current % instanceCount;
      instancesRef.current[index]?.playEffect(point);
      playCountRef.current += 1;
    },
  }));

  return Array.from({ length: instanceCount }, (_, index) => (
    <TouchEffectInstance
      key={index}
      ref={instance => {
        instancesRef.current[index] = instance;
      }}
      effect={effect}
      seed={index}
      isMotionReduced={isMotionReduced}
    />
  ));
}
