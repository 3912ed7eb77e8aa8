import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { AnimationLayer } from '../../domain/figure/animation';
import { measureBounds } from '../../domain/figure/geometry/outlines';
import { sampleTrack } from '../../domain/figure/playback';
import { FigurePicture } from './FigurePicture';

interface FigureLayerProps {
  layer: AnimationLayer;
  framePosition: SharedValue<number>;
  /** The point of the picture, in centimetres, at the centre of the parent view. */
  originX: number;
  originY: number;
  pixelsPerCentimetre: number;
}

export const FigureLayer = memo(function FigureLayerView({
  layer: { picture, track },
  framePosition,
  originX,
  originY,
  pixelsPerCentimetre,
}: FigureLayerProps): ReactElement {
  const { centerX, centerY, ...size } = measureBounds(picture.bounds);
  const width = size.width * pixelsPerCentimetre;
  const height = size.height * pixelsPerCentimetre;

  // A view transforms about its centre, and its y axis points down.
  const animatedStyle = useAnimatedStyle(() => {
    const transform = sampleTrack(track, framePosition.get());
    if (!transform) {
      return { opacity: 0 };
    }
    return {
      opacity: 1,
      transform: [
        {
          translateX: (transform.x - originX) * pixelsPerCentimetre - width / 2,
        },
        {
          translateY:
            (originY - transform.y) * pixelsPerCentimetre - height / 2,
        },
        { rotate: `${(-transform.angle).toFixed(2)}deg` },
        { scaleX: transform.scaleX },
        { scaleY: transform.scaleY },
        { translateX: centerX * pixelsPerCentimetre },
        { translateY: -centerY * pixelsPerCentimetre },
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.layer, { width, height }, animatedStyle]}
      testID="figure-layer"
    >
      <FigurePicture picture={picture} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: '50%', top: '50%' },
});
