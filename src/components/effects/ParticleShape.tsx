import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import {
  DETAIL_COLORS,
  EFFECT_COLORS,
} from '../../data/touchEffects/effectColors';
import {
  PARTICLE_SHAPES,
  type ShapeLayer,
} from '../../data/touchEffects/particleShapes';
import { useTheme } from '../../hooks/useTheme';
import type { Particle } from './particles';

interface ParticleShapeProps {
  particle: Particle;
}

/** The particle's paths, centred on (0, 0). Must be inside an `Svg`. */
export function ParticleShape({
  particle,
}: ParticleShapeProps): ReactElement[] {
  const { isDark } = useTheme();
  const particleColor =
    EFFECT_COLORS[particle.colorName][isDark ? 'dark' : 'light'];
  const layers: readonly ShapeLayer[] = PARTICLE_SHAPES[particle.emitter.shape];

  return layers.map(({ path, strokeWidth, detailColor, opacity }, index) => {
    const color = detailColor ? DETAIL_COLORS[detailColor] : particleColor;
    return (
      <Path
        key={index}
        d={path}
        fill={strokeWidth ? 'none' : color}
        stroke={strokeWidth ? color : 'none'}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        opacity={opacity}
      />
    );
  });
}
