import { FADE_OUT_OPACITY, POP_SCALE } from '../../data/touchEffects/keyframes';
import type { Point } from '../../data/touchEffects/types';
import { interpolateKeyframes } from './interpolation';
import { getParticleOffset } from './particleMotion';
import type { Particle } from './particles';

const VELOCITY_AGE_STEP = 0.01;
/** Keeps a flipping particle visible edge-on, and its transform invertible. */
const MIN_FLIP_SCALE = 0.12;

/** Applied in this order: translation, rotation in degrees, scale. */
export interface ParticlePose extends Point {
  rotation: number;
  scaleX: number;
  scaleY: number;
  opacity: number;
}

function getDirectionAngle(x: number, y: number): number {
  'worklet';
  return (Math.atan2(x, -y) * 180) / Math.PI;
}

function getOrientationAngle(
  particle: Particle,
  age: number,
  offset: Point,
): number {
  'worklet';
  const { orientation = 0 } = particle.emitter;
  switch (orientation) {
    case 'forward': {
      const previousOffset = getParticleOffset(
        particle,
        age - VELOCITY_AGE_STEP,
      );
      return getDirectionAngle(
        offset.x - previousOffset.x,
        offset.y - previousOffset.y,
      );
    }
    case 'outward':
      return getDirectionAngle(offset.x, offset.y);
    case 'random':
      return 360 * particle.variation;
    default:
      return orientation;
  }
}

function snapToGrid(length: number, gridSize: number | undefined): number {
  'worklet';
  return gridSize ? Math.round(length / gridSize) * gridSize : length;
}

/**
 * Returns the pose at the effect's `progress`, from 0 to 1. The opacity is 0
 * outside the particle's lifetime.
 */
export function getParticlePose(
  particle: Particle,
  progress: number,
): ParticlePose {
  'worklet';
  const { emitter, startProgress, endProgress } = particle;
  if (progress < startProgress || progress >= endProgress) {
    return { x: 0, y: 0, rotation: 0, scaleX: 1, scaleY: 1, opacity: 0 };
  }
  const { origin, gridSize, spinAngle = 0, flipCount = 0 } = emitter;
  const age = (progress - startProgress) / (endProgress - startProgress);
  const offset = getParticleOffset(particle, age);
  const scale = interpolateKeyframes(emitter.scale ?? POP_SCALE, age);
  const flipScale = Math.abs(Math.cos(Math.PI * flipCount * age));
  return {
    x: (origin?.x ?? 0) + snapToGrid(offset.x, gridSize),
    y: (origin?.y ?? 0) + snapToGrid(offset.y, gridSize),
    rotation:
      getOrientationAngle(particle, age, offset) +
      particle.spinDirection * spinAngle * age,
    scaleX: scale * Math.max(flipScale, MIN_FLIP_SCALE),
    scaleY: scale,
    opacity: interpolateKeyframes(emitter.opacity ?? FADE_OUT_OPACITY, age),
  };
}
