import type { EffectColorName } from './effectColors';
import { EXPAND_SCALE } from './keyframes';
import type { BurstMotion, Emitter, Point, TouchEffect } from './types';

const CONFETTI_MOTION: BurstMotion = {
  kind: 'burst',
  angle: [-75, 75],
  distance: [30, 190],
  gravity: 100,
};

const confetti: TouchEffect = {
  durationMs: 900,
  stillProgress: 0.42,
  emitters: [
    {
      shape: 'rectangle',
      count: 12,
      colors: ['pink', 'yellow', 'cyan', 'violet', 'orange'],
      size: [24, 34],
      motion: CONFETTI_MOTION,
      orientation: 'random',
      spinAngle: 300,
      flipCount: 5,
      stagger: 0.1,
    },
    {
      shape: 'streamer',
      count: 4,
      colors: ['red', 'blue', 'gold', 'green'],
      size: [40, 52],
      motion: CONFETTI_MOTION,
      orientation: 'random',
      spinAngle: 200,
    },
  ],
};

const hearts: TouchEffect = {
  durationMs: 850,
  stillProgress: 0.6,
  emitters: [
    {
      shape: 'heart',
      count: 6,
      colors: ['pink', 'red'],
      size: [28, 46],
      motion: {
        kind: 'drift',
        angle: 0,
        distance: [110, 200],
        width: 190,
        swayAmplitude: 12,
      },
      stagger: 0.25,
    },
    {
      shape: 'heart',
      count: 1,
      colors: ['red'],
      size: [104, 104],
      scale: [0.3, 1.1, 0.8, 1.1, 0.85, 0.9, 1.1],
    },
  ],
};

const stars: TouchEffect = {
  durationMs: 720,
  stillProgress: 0.5,
  emitters: [
    {
      shape: 'star',
      count: 5,
      colors: ['yellow', 'gold'],
      size: [58, 58],
      motion: {
        kind: 'burst',
        angle: [-36, 324],
        distance: [100, 100],
        gravity: 0,
      },
      spinAngle: 288,
    },
    {
      shape: 'sparkle',
      count: 5,
      colors: ['ice'],
      size: [26, 34],
      motion: {
        kind: 'burst',
        angle: [0, 360],
        distance: [52, 52],
        gravity: 0,
      },
      scale: [0.2, 1, 0.4, 1, 0.4, 1, 0.2],
    },
  ],
};

const NOTE_EMITTER: Omit<Emitter, 'shape' | 'colors'> = {
  count: 2,
  size: [62, 74],
  origin: { x: -110, y: 0 },
  motion: {
    kind: 'drift',
    angle: 90,
    distance: [250, 250],
    width: 90,
    swayAmplitude: 18,
  },
  stagger: 0.4,
  spinAngle: 24,
};

const notes: TouchEffect = {
  durationMs: 900,
  stillProgress: 0.44,
  emitters: [
    {
      shape: 'staff',
      count: 1,
      colors: ['ice'],
      size: [240, 240],
      scale: [0.6, 1, 1, 1, 1, 1],
    },
    {
      ...NOTE_EMITTER,
      shape: 'beamedNotes',
      colors: ['violet', 'cyan'],
    },
    {
      ...NOTE_EMITTER,
      shape: 'note',
      colors: ['gold', 'pink'],
      interval: [0.13, 1],
    },
  ],
};

const coins: TouchEffect = {
  durationMs: 900,
  stillProgress: 0.45,
  emitters: [
    {
      shape: 'coin',
      count: 7,
      colors: ['gold'],
      size: [42, 52],
      motion: { kind: 'bounce', width: 340, height: [50, 180] },
      stagger: 0.14,
      flipCount: 5,
    },
  ],
};

function createFirework(
  color: EffectColorName,
  origin: Point,
  startProgress: number,
): Emitter {
  return {
    shape: 'firework',
    count: 1,
    colors: [color],
    size: [124, 150],
    origin,
    motion: { kind: 'burst', angle: [0, 0], distance: [0, 0], gravity: 18 },
    interval: [startProgress, startProgress + 0.64],
    scale: EXPAND_SCALE,
  };
}

const fireworks: TouchEffect = {
  durationMs: 900,
  stillProgress: 0.6,
  emitters: [
    {
      shape: 'streak',
      count: 3,
      colors: ['pink', 'gold', 'cyan'],
      size: [60, 60],
      motion: {
        kind: 'burst',
        angle: [-78, 78],
        distance: [90, 100],
        gravity: 0,
      },
      interval: [0, 0.36],
      orientation: 'outward',
    },
    createFirework('pink', { x: -76, y: -60 }, 0.16),
    createFirework('gold', { x: 4, y: -140 }, 0.26),
    createFirework('cyan', { x: 76, y: -52 }, 0.36),
  ],
};

export const CELEBRATION_EFFECTS = {
  confetti,
  hearts,
  stars,
  notes,
  coins,
  fireworks,
};
