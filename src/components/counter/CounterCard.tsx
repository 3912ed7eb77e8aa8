import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import type { TouchEffectId } from '../../domain/unlockableIds';
import { useDeferredMount } from '../../hooks/useDeferredMount';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { HeroCard } from '../common/HeroCard';
import {
  TouchEffectLayer,
  type TouchEffectHandle,
} from '../effects/TouchEffectLayer';
import { CounterDisplay, type CounterDisplayContent } from './CounterDisplay';
import type { TouchPoint } from './counterLayout';
import { CountGestureArea, type CountGestureOptions } from './CountGestureArea';

/** The card's share of the window height, until it is measured. */
const ESTIMATED_HEIGHT_RATIO = 0.74;

export interface CounterCardHandle {
  /** Plays at the card's centre without a `point`. */
  playEffect: (point?: TouchPoint) => void;
}

interface CounterCardProps extends CounterDisplayContent {
  ref?: Ref<CounterCardHandle>;
  /** Omitted for a timed exercise, whose card takes no touches. */
  touchInput?: CountGestureOptions & { effectId: TouchEffectId };
}

export function CounterCard({
  ref,
  touchInput,
  ...content
}: CounterCardProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({
    width: windowSize.width - 2 * spacing.gutter,
    height: windowSize.height * ESTIMATED_HEIGHT_RATIO,
  });
  const effectLayerRef = useRef<TouchEffectHandle>(null);
  // The particles are invisible until a rep, so they mount in a time-sliced render.
  const isEffectLayerMounted = useDeferredMount();

  useImperativeHandle(ref, () => ({
    playEffect: (point = { x: size.width / 2, y: size.height / 2 }) =>
      effectLayerRef.current?.playEffect(point),
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures 0.
    if (layout.height > 0) {
      setSize(layout);
    }
  }

  const display = (
    <CounterDisplay {...content} width={size.width} height={size.height} />
  );
  return (
    <HeroCard onLayout={handleLayout} style={styles.card}>
      {touchInput ? (
        <>
          <CountGestureArea {...touchInput}>{display}</CountGestureArea>
          {isEffectLayerMounted && (
            <TouchEffectLayer
              ref={effectLayerRef}
              effectId={touchInput.effectId}
            />
          )}
        </>
      ) : (
        <View testID="counter-card" style={styles.content}>
          {display}
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, borderRadius: radii.counterCard },
  content: { flex: 1 },
});
