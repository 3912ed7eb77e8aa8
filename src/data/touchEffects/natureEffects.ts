import { EXPAND_SCALE, FADE_IN_OUT_OPACITY, SHRINK_SCALE } from './keyframes';
import type { Emitter, TouchEffect } from './types';

const bubbles: TouchEffect = {
  durationMs: 850,
  stillProgress: 0.55,
  emitters: [
    {
      shape: 'bubble',
      count: 9,
      colors: ['cyan', 'blue', 'violet'],
      size: [32, 76],
      motion: {
        kind: 'burst',
        angle: [0, 360],
        distance: [40, 110],
        gravity: -60,
      },
      stagger: 0.35,
      scale: [0.2, 0.6, 0.85, 0.95, 0.9, 1, 0.95, 1, 1.3],
      opacity: [1, 1, 1, 1, 1, 1, 1, 1, 0],
    },
  ],
};

const petals: TouchEffect = {
  durationMs: 850,
  stillProgress: 0.42,
  emitters: [
    {
      shape: 'petal',
      count: 7,
      colors: ['pink'],
      size: [72, 72],
      motion: {
        kind: 'spiral',
        radius: [14, 112],
        sweepAngle: 100,
        aspectRatio: 1,
        tiltAngle: 0,
      },
      orientation: 'outward',
    },
    {
      shape: 'dot',
      count: 1,
      colors: ['yellow'],
      size: [32, 32],
      interval: [0, 0.8],
    },
  ],
};

const splash: TouchEffect = {
  durationMs: 700,
  stillProgress: 0.42,
  emitters: [
    {
      shape: 'ellipse',
      count: 3,
      colors: ['cyan', 'blue'],
      size: [220, 220],
      stagger: 0.5,
      scale: EXPAND_SCALE,
      opacity: [1, 1, 0],
    },
    {
      shape: 'drop',
      count: 9,
      colors: ['blue', 'cyan'],
      size: [34, 52],
      motion: {
        kind: 'burst',
        angle: [-48, 48],
        distance: [110, 210],
        gravity: 130,
      },
      orientation: 'forward',
    },
  ],
};

const snow: TouchEffect = {
  durationMs: 900,
  stillProgress: 0.5,
  emitters: [
    {
      shape: 'snowflake',
      count: 6,
      colors: ['ice'],
      size: [38, 68],
      origin: { x: 0, y: -110 },
      motion: {
        kind: 'drift',
        angle: 180,
        distance: [30, 320],
        width: 220,
        swayAmplitude: 8,
      },
      spinAngle: 110,
      opacity: FADE_IN_OUT_OPACITY,
    },
    {
      shape: 'dot',
      count: 7,
      colors: ['ice', 'cyan'],
      size: [7, 13],
      origin: { x: 0, y: -100 },
      motion: {
        kind: 'drift',
        angle: 180,
        distance: [30, 380],
        width: 220,
        swayAmplitude: 12,
      },
      opacity: FADE_IN_OUT_OPACITY,
    },
  ],
};

const flames: TouchEffect = {
  durationMs: 720,
  stillProgress: 0.5,
  emitters: [
    {
      shape: 'flame',
      count: 6,
      colors: ['red', 'orange'],
      size: [54, 82],
      motion: {
        kind: 'drift',
        angle: 0,
        distance: [60, 130],
        width: 140,
        swayAmplitude: 5,
      },
      stagger: 0.4,
      scale: SHRINK_SCALE,
    },
    {
      shape: 'flame',
      count: 1,
      colors: ['orange'],
      size: [140, 140],
      origin: { x: 0, y: -20 },
      motion: {
        kind: 'drift',
        angle: 0,
        distance: [50, 50],
        width: 0,
        swayAmplitude: 4,
      },
      scale: [0.3, 1, 0.88, 1.05, 0.85, 0.7, 0.25],
    },
    {
      shape: 'dot',
      count: 5,
      colors: ['yellow', 'orange'],
      size: [7, 12],
      origin: { x: 0, y: -40 },
      motion: {
        kind: 'drift',
        angle: 0,
        distance: [130, 200],
        width: 130,
        swayAmplitude: 12,
      },
    },
  ],
};

const leaves: TouchEffect = {
  durationMs: 900,
  stillProgress: 0.5,
  emitters: [
    {
      shape: 'leaf',
      count: 8,
      colors: ['green', 'orange', 'gold', 'green', 'red'],
      size: [44, 64],
      origin: { x: -100, y: 30 },
      motion: {
        kind: 'drift',
        angle: 72,
        distance: [200, 270],
        width: 130,
        swayAmplitude: 22,
      },
      stagger: 0.42,
      orientation: 'random',
      spinAngle: 240,
      opacity: FADE_IN_OUT_OPACITY,
    },
  ],
};

const RAINBOW_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'violet',
] as const;

const rainbow: TouchEffect = {
  durationMs: 800,
  stillProgress: 0.7,
  emitters: [
    ...RAINBOW_COLORS.map((color, index): Emitter => {
      // At this ratio, each arch touches the inner edge of the previous one.
      const size = 230 * 0.885 ** index;
      return {
        shape: 'arch',
        count: 1,
        colors: [color],
        size: [size, size],
        // The arch's centre is a quarter of its size below the shape's centre.
        origin: { x: 0, y: -size / 4 },
        interval: [index * 0.03, 1],
        scale: EXPAND_SCALE,
      };
    }),
    {
      shape: 'cloud',
      count: 2,
      colors: ['cloud'],
      size: [88, 88],
      motion: {
        kind: 'burst',
        angle: [0, 360],
        distance: [86, 86],
        gravity: 0,
      },
    },
  ],
};

export const NATURE_EFFECTS = {
  bubbles,
  petals,
  splash,
  snow,
  flames,
  leaves,
  rainbow,
};
