import type { EffectColorName } from '../../data/touchEffects/effectColors';
import type { Emitter, TouchEffect } from '../../data/touchEffects/types';
import { interpolateRange } from './interpolation';

// Multiples of an irrational step, modulo 1, look random but never cluster.
const VARIATION_STEP = (Math.sqrt(5) - 1) / 2;
const SIZE_STEP = Math.sqrt(3) - 1;
const DELAY_STEP = 2 - Math.SQRT2;

export interface Particle {
  emitter: Emitter;
  colorName: EffectColorName;
  size: number;
  /** From 0 to 1, evenly spaced over the emitter's particles. */
  spreadFraction: number;
  /** From 0 to 1, irregular over the emitter's particles. */
  variation: number;
  spinDirection: 1 | -1;
  /** The effect's progress at which the particle appears. */
  startProgress: number;
  endProgress: number;
}

function createParticle(
  emitter: Emitter,
  index: number,
  seed: number,
): Particle {
  const { colors, count, interval = [0, 1], stagger = 0 } = emitter;
  const sequenceIndex = seed * count + index + 1;
  const delay = stagger * ((index * DELAY_STEP) % 1);
  return {
    emitter,
    colorName: colors[index % colors.length] ?? colors[0],
    size: interpolateRange(emitter.size, (sequenceIndex * SIZE_STEP) % 1),
    spreadFraction: (index + 0.5) / count,
    variation: (sequenceIndex * VARIATION_STEP) % 1,
    spinDirection: index % 2 === 0 ? 1 : -1,
    startProgress: interpolateRange(interval, delay),
    endProgress: interpolateRange(interval, delay + 1 - stagger),
  };
}

/** Each non-negative integer `seed` gives a different, repeatable layout. */
export function createParticles(effect: TouchEffect, seed: number): Particle[] {
  return effect.emitters.flatMap(emitter =>
    Array.from({ length: emitter.count }, (_, index) =>
      createParticle(emitter, index, seed),
    ),
  );
}
