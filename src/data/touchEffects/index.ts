import type { TouchEffectId } from '../../domain/unlockableIds';
import { CELEBRATION_EFFECTS } from './celebrationEffects';
import { ENERGY_EFFECTS } from './energyEffects';
import { NATURE_EFFECTS } from './natureEffects';
import type { TouchEffect } from './types';

export const TOUCH_EFFECTS: Record<TouchEffectId, TouchEffect> = {
  ...CELEBRATION_EFFECTS,
  ...ENERGY_EFFECTS,
  ...NATURE_EFFECTS,
};
