import {
  memo,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_EFFECTS } from '../../data/touchEffects';
import type { TouchEffectId } from '../../domain/unlockableIds';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import {
  TouchEffectInstance,
  type TouchEffectHandle,
} from './TouchEffectInstance';

export type { TouchEffectHandle };

/** At 4 reps a second, an instance is reused after 750 ms, as it fades out. */
const POOL_SIZE = 3;

interface TouchEffectLayerProps {
  ref: Ref<TouchEffectHandle>;
  effectId: TouchEffectId;
}

function TouchEffectPool({
  ref,
  effectId,
}: TouchEffectLayerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const instancesRef = useRef<(TouchEffectHandle | null)[]>([]);
  const nextIndexRef = useRef(0);

  useImperativeHandle(ref, () => ({
    playEffect(point) {
      instancesRef.current[nextIndexRef.current]?.playEffect(point);
      nextIndexRef.current = (nextIndexRef.current + 1) % POOL_SIZE;
    },
  }));

  return (
    <View
      aria-hidden
      testID="touch-effect-layer"
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {Array.from({ length: POOL_SIZE }, (_, index) => (
        <TouchEffectInstance
          key={`${effectId}-${index}`}
          ref={instance => {
            instancesRef.current[index] = instance;
          }}
          effect={TOUCH_EFFECTS[effectId]}
          seed={index}
          isMotionReduced={isMotionReduced}
        />
      ))}
    </View>
  );
}

/**
 * Fills its parent and plays effects from a fixed pool, restarting the oldest.
 * Neither a play nor a render of the parent renders anything here.
 */
export const TouchEffectLayer = memo(TouchEffectPool);

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
});
