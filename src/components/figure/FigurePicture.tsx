import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Picture } from '../../domain/figure/drawing/picture';
import { formatViewBox } from '../../domain/figure/geometry/formatPath';

interface FigurePictureProps {
  picture: Picture;
}

/** Centred in its parent, at the largest size that fits. */
export function FigurePicture({ picture }: FigurePictureProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={formatViewBox(picture.bounds)}>
      {picture.paths.map((path, index) => (
        <Path key={index} strokeLinecap="round" {...path} />
      ))}
    </Svg>
  );
}
