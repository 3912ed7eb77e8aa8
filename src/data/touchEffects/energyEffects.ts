import {
  CONSTANT_SCALE,
  EXPAND_SCALE,
  FADE_IN_OUT_OPACITY,
  FLICKER_OPACITY,
  SHRINK_SCALE,
} from './keyframes';
import type { Emitter, TouchEffect } from './types';

const ripple: TouchEffect = {
  durationMs: 600,
  stillProgress: 0.5,
  emitters: [
    {
      shape: 'ring',
      count: 1,
      colors: ['mint'],
      size: [68, 68],
      scale: EXPAND_SCALE,
    },
    {
      shape: 'thinRing',
      count: 1,
      colors: ['mint'],
      size: [126, 126],
      scale: EXPAND_SCALE,
    },
    {
      shape: 'rays',
      count: 1,
      colors: ['mint'],
      size: [200, 200],
      scale: EXPAND_SCALE,
      opacity: [1, 1, 0],
    },
  ],
};

const sparks: TouchEffect = {
  durationMs: 520,
  stillProgress: 0.35,
  emitters: [
    {
      shape: 'streak',
      count: 13,
      colors: ['yellow', 'orange', 'gold'],
      size: [54, 84],
      motion: {
        kind: 'burst',
        angle: [0, 360],
        distance: [70, 135],
        gravity: 18,
      },
      orientation: 'outward',
      scale: SHRINK_SCALE,
    },
    {
      shape: 'sparkle',
      count: 1,
      colors: ['yellow'],
      size: [76, 76],
      interval: [0, 0.6],
      scale: SHRINK_SCALE,
    },
  ],
};

const lightning: TouchEffect = {
  durationMs: 480,
  stillProgress: 0.55,
  emitters: [
    {
      shape: 'bolt',
      count: 1,
      colors: ['gold'],
      size: [180, 180],
      origin: { x: 10, y: -84 },
      scale: [1.15, 0.95, 1.05, 1, 1, 1],
      opacity: FLICKER_OPACITY,
    },
    {
      shape: 'zigzag',
      count: 6,
      colors: ['cyan', 'ice'],
      size: [48, 66],
      motion: {
        kind: 'burst',
        angle: [35, 325],
        distance: [55, 80],
        gravity: 0,
      },
      orientation: 'outward',
      opacity: FLICKER_OPACITY,
    },
  ],
};

function createPixelRing(distance: number, colors: Emitter['colors']): Emitter {
  return {
    shape: 'square',
    count: 8,
    colors,
    size: [24, 24],
    motion: {
      kind: 'burst',
      angle: [-22.5, 337.5],
      distance: [distance, distance],
      gravity: 0,
    },
    gridSize: 24,
    scale: CONSTANT_SCALE,
  };
}

const pixels: TouchEffect = {
  durationMs: 620,
  stillProgress: 0.4,
  emitters: [
    createPixelRing(124, ['green', 'cyan']),
    { ...createPixelRing(76, ['pink', 'yellow']), interval: [0.15, 1] },
  ],
};

function createOrbit(tiltAngle: number, sweepAngle: number): Emitter[] {
  return [
    {
      shape: 'ellipse',
      count: 1,
      colors: ['ice'],
      size: [220, 220],
      orientation: tiltAngle,
      scale: CONSTANT_SCALE,
      opacity: [0.2, 0.7, 0.7, 0.7, 0],
    },
    {
      shape: 'planet',
      count: 2,
      colors: ['cyan', 'pink'],
      size: [22, 32],
      motion: {
        kind: 'spiral',
        radius: [106, 106],
        sweepAngle,
        aspectRatio: 1 / 3,
        tiltAngle,
      },
    },
  ];
}

const orbit: TouchEffect = {
  durationMs: 800,
  stillProgress: 0.45,
  emitters: [
    ...createOrbit(-30, 440),
    ...createOrbit(30, -330),
    { shape: 'planet', count: 1, colors: ['gold'], size: [54, 54] },
  ],
};

const vortex: TouchEffect = {
  durationMs: 750,
  stillProgress: 0.25,
  emitters: [
    {
      shape: 'spiral',
      count: 1,
      colors: ['violet'],
      size: [200, 200],
      spinAngle: -480,
      scale: [0.8, 1, 0.8, 0.5, 0.05],
      opacity: FADE_IN_OUT_OPACITY,
    },
    {
      shape: 'streak',
      count: 8,
      colors: ['cyan', 'pink'],
      size: [42, 54],
      motion: {
        kind: 'spiral',
        radius: [140, 0],
        sweepAngle: -400,
        aspectRatio: 1,
        tiltAngle: 0,
      },
      orientation: 'forward',
      scale: SHRINK_SCALE,
    },
  ],
};

export const ENERGY_EFFECTS = {
  ripple,
  sparks,
  lightning,
  pixels,
  orbit,
  vortex,
};
