import type { EffectColorName } from './effectColors';
import type { ParticleShapeName } from './particleShapes';

// Lengths are in dp from the touch point, with y pointing down. Angles are in
// degrees, clockwise from straight up.

export interface Point {
  x: number;
  y: number;
}

export type Range = readonly [start: number, end: number];

/** Values at evenly spaced times from a particle's start to its end. */
export type Keyframes = readonly number[];

/** Decelerates outward, with the particles spread evenly over `angle`. */
export interface BurstMotion {
  kind: 'burst';
  angle: Range;
  distance: Range;
  /** The distance fallen at the end. A negative value rises. */
  gravity: number;
}

/** Travels toward `angle` in parallel lanes that span `width`. */
export interface DriftMotion {
  kind: 'drift';
  angle: number;
  distance: Range;
  width: number;
  swayAmplitude: number;
}

/** Circles the origin while the radius goes from its start to its end. */
export interface SpiralMotion {
  kind: 'spiral';
  radius: Range;
  sweepAngle: number;
  /** Height divided by width: 1 is a circle. */
  aspectRatio: number;
  tiltAngle: number;
}

/** Jumps to `height`, lands and bounces once, spreading over `width`. */
export interface BounceMotion {
  kind: 'bounce';
  width: number;
  height: Range;
}

type Motion = BurstMotion | DriftMotion | SpiralMotion | BounceMotion;

/** A group of particles with one shape and one motion. */
export interface Emitter {
  shape: ParticleShapeName;
  count: number;
  /** Assigned to the particles in turn. */
  colors: readonly [EffectColorName, ...EffectColorName[]];
  size: Range;
  /** Defaults to the touch point. */
  origin?: Point;
  /** Without a motion, the particles stay at `origin`. */
  motion?: Motion;
  /** When the emitter is active, as fractions of the effect's duration. */
  interval?: Range;
  /** The fraction of `interval` over which the particles' starts are spread. */
  stagger?: number;
  /** Where the top of the shape points before `spinAngle` is added. */
  orientation?: number | 'forward' | 'outward' | 'random';
  /** The rotation over a particle's lifetime; odd particles turn backward. */
  spinAngle?: number;
  /** Half turns about the shape's vertical axis over a particle's lifetime. */
  flipCount?: number;
  scale?: Keyframes;
  opacity?: Keyframes;
  /** Snaps positions to multiples of this length. */
  gridSize?: number;
}

export interface TouchEffect {
  durationMs: number;
  /** The progress, from 0 to 1, shown in thumbnails and with reduced motion. */
  stillProgress: number;
  /** In drawing order, back to front. */
  emitters: readonly Emitter[];
}
