import type { ReactElement } from 'react';
import type { FigureAnimation } from '../../domain/figure/animation';
import { measureBounds } from '../../domain/figure/geometry/outlines';
import { FigureLayer } from './FigureLayer';
import { useFramePosition } from './useFramePosition';

interface FigureLayersProps {
  animation: FigureAnimation;
  isPlaying: boolean;
  width: number;
  height: number;
}

export function FigureLayers({
  animation,
  isPlaying,
  width,
  height,
}: FigureLayersProps): ReactElement[] {
  const framePosition = useFramePosition(animation, isPlaying);
  const viewport = measureBounds(animation.bounds);
  return animation.layers.map((layer, index) => (
    <FigureLayer
      key={index}
      layer={layer}
      framePosition={framePosition}
      originX={viewport.centerX}
      originY={viewport.centerY}
      pixelsPerCentimetre={Math.min(
        width / viewport.width,
        height / viewport.height,
      )}
    />
  ));
}
