import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import type { TouchEffectId } from '../../domain/unlockableIds';
import {
  TouchEffectLayer,
  type TouchEffectHandle,
} from '../effects/TouchEffectLayer';

/** Most effects rise, so they start below the centre. */
const ORIGIN_HEIGHT_RATIO = 0.6;

interface EffectPlayerProps {
  effectId: TouchEffectId;
  /** A change plays the effect again. */
  playCount?: number;
}

/** Fills its parent and plays the effect once, without a touch. */
export function EffectPlayer({
  effectId,
  playCount,
}: EffectPlayerProps): ReactElement {
  const layerRef = useRef<TouchEffectHandle>(null);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const hasLayout = layout !== null;
  const playEffect = useEffectEvent(() => {
    if (layout) {
      layerRef.current?.playEffect({
        x: layout.width / 2,
        y: layout.height * ORIGIN_HEIGHT_RATIO,
      });
    }
  });

  useEffect(() => playEffect(), [effectId, hasLayout, playCount]);

  return (
    <View
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {hasLayout && <TouchEffectLayer ref={layerRef} effectId={effectId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
