import type {
  BounceMotion,
  BurstMotion,
  DriftMotion,
  Point,
  SpiralMotion,
} from '../../data/touchEffects/types';
import { interpolateRange } from './interpolation';
import type { Particle } from './particles';

// Worklets are not hoisted: each must be defined before the ones that call it.

const LANDING_AGE = 0.66;
const REBOUND_HEIGHT_RATIO = 0.26;

function rotatePoint(x: number, y: number, angle: number): Point {
  'worklet';
  const sine = Math.sin((angle * Math.PI) / 180);
  const cosine = Math.cos((angle * Math.PI) / 180);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function getBurstOffset(
  motion: BurstMotion,
  particle: Particle,
  age: number,
): Point {
  'worklet';
  const distance =
    interpolateRange(motion.distance, particle.variation) *
    (1 - (1 - age) ** 3);
  const angle = interpolateRange(motion.angle, particle.spreadFraction);
  const { x, y } = rotatePoint(0, -distance, angle);
  return { x, y: y + motion.gravity * age ** 2 };
}

function getDriftOffset(
  motion: DriftMotion,
  particle: Particle,
  age: number,
): Point {
  'worklet';
  const laneOffset = motion.width * (particle.spreadFraction - 0.5);
  const swayOffset =
    motion.swayAmplitude * Math.sin(2 * Math.PI * (age + particle.variation));
  const distance = interpolateRange(motion.distance, particle.variation) * age;
  return rotatePoint(laneOffset + swayOffset, -distance, motion.angle);
}

function getSpiralOffset(
  motion: SpiralMotion,
  particle: Particle,
  age: number,
): Point {
  'worklet';
  const angle = 360 * particle.spreadFraction + motion.sweepAngle * age;
  const { x, y } = rotatePoint(0, -interpolateRange(motion.radius, age), angle);
  return rotatePoint(x, y * motion.aspectRatio, motion.tiltAngle);
}

function getBounceOffset(
  motion: BounceMotion,
  particle: Particle,
  age: number,
): Point {
  'worklet';
  const hasLanded = age > LANDING_AGE;
  const arcFraction = hasLanded
    ? (age - LANDING_AGE) / (1 - LANDING_AGE)
    : age / LANDING_AGE;
  const height =
    interpolateRange(motion.height, particle.variation) *
    (hasLanded ? REBOUND_HEIGHT_RATIO : 1);
  return {
    x: motion.width * (particle.spreadFraction - 0.5) * age,
    y: -4 * height * arcFraction * (1 - arcFraction),
  };
}

/** Returns the offset from the emitter's origin at `age`, from 0 to 1. */
export function getParticleOffset(particle: Particle, age: number): Point {
  'worklet';
  const { motion } = particle.emitter;
  switch (motion?.kind) {
    case 'burst':
      return getBurstOffset(motion, particle, age);
    case 'drift':
      return getDriftOffset(motion, particle, age);
    case 'spiral':
      return getSpiralOffset(motion, particle, age);
    case 'bounce':
      return getBounceOffset(motion, particle, age);
    case undefined:
      return { x: 0, y: 0 };
  }
}
