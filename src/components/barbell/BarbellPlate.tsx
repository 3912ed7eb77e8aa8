import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipPath, Defs, G, Path, Rect, Svg } from 'react-native-svg';

import { PlateGradient } from './PlateGradient';
import {
  CHAMFER_SHADING,
  CYLINDER_SHADING,
  type PlateColor,
  type PlateMaterial,
  TEXTURE_HEIGHT,
  TEXTURE_WIDTH,
} from './plateMaterials';

const DEFAULT_CORNER_RADIUS = 3.2;
const MAX_BORDER_WIDTH = 0.8;
/** Keeps the border from covering a thin plate's material. */
const BORDER_WIDTH_RATIO = 0.12;

interface BarbellPlateProps {
  material: PlateMaterial;
  plateIndex: number;
  /** In viewBox units, like `height`. */
  width: number;
  height: number;
}

function selectColor(
  color: PlateColor | undefined,
  plateIndex: number,
): string {
  return (
    (Array.isArray(color) ? color[plateIndex % color.length] : color) ?? 'none'
  );
}

function BarbellPlateView({
  material,
  plateIndex,
  width,
  height,
}: BarbellPlateProps): ReactElement {
  const idPrefix = useId();
  const {
    base,
    borderColor,
    cornerRadius = DEFAULT_CORNER_RADIUS,
    texture,
  } = material;
  const borderWidth = Math.min(MAX_BORDER_WIDTH, width * BORDER_WIDTH_RATIO);
  const shape = {
    width: width - borderWidth,
    height: height - borderWidth,
    rx: Math.min(cornerRadius, (width - borderWidth) / 2),
  };

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-borderWidth / 2} ${-borderWidth / 2} ${width} ${height}`}
        preserveAspectRatio="none"
      >
        <Defs>
          {'gradient' in base && (
            <PlateGradient id={`${idPrefix}base`} stops={base.gradient} />
          )}
          <PlateGradient id={`${idPrefix}cylinder`} stops={CYLINDER_SHADING} />
          <PlateGradient
            id={`${idPrefix}chamfer`}
            stops={CHAMFER_SHADING}
            isHorizontal
          />
          <ClipPath id={`${idPrefix}clip`}>
            <Rect {...shape} />
          </ClipPath>
        </Defs>
        <Rect
          {...shape}
          fill={
            'gradient' in base
              ? `url(#${idPrefix}base)`
              : selectColor(base.color, plateIndex)
          }
          stroke={borderColor}
          strokeWidth={borderWidth}
        />
        <G clipPath={`url(#${idPrefix}clip)`}>
          <G
            transform={`scale(${shape.width / TEXTURE_WIDTH} ${shape.height / TEXTURE_HEIGHT})`}
          >
            {texture.map((layer, layerIndex) => (
              <Path
                key={layerIndex}
                strokeLinecap="round"
                strokeLinejoin="round"
                {...layer}
                fill={selectColor(layer.fill, plateIndex)}
                stroke={selectColor(layer.stroke, plateIndex)}
              />
            ))}
          </G>
        </G>
        <Rect {...shape} fill={`url(#${idPrefix}cylinder)`} />
        <Rect {...shape} fill={`url(#${idPrefix}chamfer)`} />
      </Svg>
    </View>
  );
}

/** A plate seen edge-on, stretched to fill its parent. */
export const BarbellPlate = memo(BarbellPlateView);
