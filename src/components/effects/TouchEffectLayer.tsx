import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_EFFECTS } from '../../data/touchEffects';
import type { TouchEffectId } from '../../domain/unlockableIds';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { TouchEffectHandle } from './TouchEffectInstance';
import { TouchEffectPool } from './TouchEffectPool';

export type { TouchEffectHandle };

interface TouchEffectLayerProps {
  ref: Ref<TouchEffectHandle>;
  effectId: TouchEffectId;
}

function TouchEffectLayerView({
  ref,
  effectId,
}: TouchEffectLayerProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <View
      aria-hidden
      testID="touch-effect-layer"
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <TouchEffectPool
        key={`${effectId}-${isMotionReduced}`}
        ref={ref}
        effect={TOUCH_EFFECTS[effectId]}
        isMotionReduced={isMotionReduced}
      />
    </View>
  );
}

/**
 * Fills its parent and clips the effects to it. Neither `playEffect` nor a
 * render of the parent renders anything here.
 */
export const TouchEffectLayer = memo(TouchEffectLayerView);

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
});
