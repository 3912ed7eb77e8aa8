import type { Keyframes } from './types';

export const POP_SCALE: Keyframes = [0.3, 1.1, 1, 1, 1, 0.9, 0.7];
export const EXPAND_SCALE: Keyframes = [0.2, 0.56, 0.78, 0.9, 0.96, 0.99, 1];
export const SHRINK_SCALE: Keyframes = [0.5, 1, 0.85, 0.55, 0.15];
export const CONSTANT_SCALE: Keyframes = [1, 1];

export const FADE_OUT_OPACITY: Keyframes = [1, 1, 1, 1, 0];
export const FADE_IN_OUT_OPACITY: Keyframes = [0.3, 1, 1, 1, 1, 0.6, 0];
export const FLICKER_OPACITY: Keyframes = [1, 1, 0.6, 1, 1, 0.7, 0];
