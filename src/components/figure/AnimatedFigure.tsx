import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import {
  sampleAnimation,
  type FigureAnimation,
} from '../../domain/figure/animation';
import type { Appearance } from '../../domain/figure/artwork/appearance';
import type { Demonstration } from '../../domain/figure/demonstration';
import { FigureLayers } from './FigureLayers';

interface AnimatedFigureProps {
  demonstration: Demonstration;
  appearance: Appearance;
  isPlaying: boolean;
}

/** Samples the frames after the first layout, one slice per task, so the screen opens at once. */
export function AnimatedFigure({
  demonstration,
  appearance,
  isPlaying,
}: AnimatedFigureProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const [animation, setAnimation] = useState<FigureAnimation>();
  const hasLayout = layout !== undefined;

  useEffect(() => {
    if (!hasLayout) {
      return undefined;
    }
    const slices = sampleAnimation(demonstration, appearance);
    let timeoutId = setTimeout(runSlice);
    function runSlice(): void {
      const result = slices.next();
      if (result.done) {
        startTransition(() => setAnimation(result.value));
      } else {
        timeoutId = setTimeout(runSlice);
      }
    }
    return () => clearTimeout(timeoutId);
  }, [hasLayout, demonstration, appearance]);

  return (
    <View
      style={styles.container}
      onLayout={event => setLayout(event.nativeEvent.layout)}
      testID="figure-stage"
    >
      {layout && animation && (
        <FigureLayers
          animation={animation}
          isPlaying={isPlaying}
          width={layout.width}
          height={layout.height}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
