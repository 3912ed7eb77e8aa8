import {
  memo,
  type ReactElement,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlateThemeId } from '../../domain/unlockableIds';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { Artwork } from '../artwork/Artwork';
import {
  BARBELL_HEIGHT,
  BARBELL_WIDTH,
  calculatePlatePositions,
} from './barbellLayout';
import { BarbellPlate } from './BarbellPlate';
import { PLATE_MATERIALS } from './plateMaterials';
import { PlateOutlines } from './PlateOutlines';
import { calculatePlateDelay, calculateStaggerDuration } from './plateStagger';
import { SlidingPair } from './SlidingPair';

/** A barbell that mounts with more plates draws them in a time-sliced render. */
const MAX_IMMEDIATE_PLATE_COUNT = 3;

interface BarbellProps {
  plateThemeId: PlateThemeId;
  /** The number of plate positions, from 1 to 20. */
  setCount: number;
  /** The number of loaded pairs, capped at `setCount`. */
  plateCount: number;
  /** The height is 30% of this. */
  width: number;
}

function BarbellView({
  plateThemeId,
  setCount,
  plateCount,
  width,
}: BarbellProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  // Deferred, so that the rep count never waits for new plates to render.
  const toCount = Math.min(useDeferredValue(plateCount), setCount);
  const [transition, setTransition] = useState({ fromCount: toCount, toCount });
  if (transition.toCount !== toCount) {
    setTransition({ fromCount: transition.toCount, toCount });
  }
  const { fromCount } = transition;
  const arePlatesMounted = useDeferredValue(
    true,
    toCount <= MAX_IMMEDIATE_PLATE_COUNT,
  );

  const positions = useMemo(
    () => calculatePlatePositions(setCount),
    [setCount],
  );
  // A removed plate stays mounted until the next change, so that it can slide off.
  const mountedPositions = arePlatesMounted
    ? positions.slice(0, Math.max(fromCount, toCount))
    : [];
  const scale = width / BARBELL_WIDTH;
  const height = BARBELL_HEIGHT * scale;

  return (
    <View style={[styles.container, { width, height }]}>
      <PlateOutlines positions={positions.slice(toCount)} />
      <Artwork name="barbell-bar" width={width} height={height} />
      {mountedPositions.map(({ plate }, index) => (
        <SlidingPair
          key={index}
          bounds={plate}
          scale={scale}
          isMotionReduced={isMotionReduced}
          isLoaded={index < toCount}
          isInitiallyLoaded={index < fromCount}
          delayMs={calculatePlateDelay(index, transition)}
          testID={index < toCount ? 'barbell-plate' : undefined}
        >
          <BarbellPlate
            material={PLATE_MATERIALS[plateThemeId]}
            plateIndex={index}
            width={plate.width}
            height={plate.height}
          />
        </SlidingPair>
      ))}
      {mountedPositions.map(
        ({ collar }, index) =>
          (index === fromCount - 1 || index === toCount - 1) && (
            <SlidingPair
              key={index}
              bounds={collar}
              scale={scale}
              isMotionReduced={isMotionReduced}
              isLoaded={index === toCount - 1}
              isInitiallyLoaded={index === fromCount - 1}
              delayMs={
                index === toCount - 1 ? calculateStaggerDuration(transition) : 0
              }
            >
              <Artwork
                name="barbell-collar"
                width={collar.width * scale}
                height={collar.height * scale}
              />
            </SlidingPair>
          ),
      )}
    </View>
  );
}

/** Animates each change of `plateCount`. A new `key` resets it without animation. */
export const Barbell = memo(BarbellView);

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
