import { DRILL_DEMONSTRATIONS } from './cardioDrills';
import { FLOOR_CARDIO_DEMONSTRATIONS } from './cardioFloor';
import { JUMP_DEMONSTRATIONS } from './cardioJumps';
import { MACHINE_CARDIO_DEMONSTRATIONS } from './cardioMachines';
import { SPORT_DEMONSTRATIONS } from './cardioSports';
import type { CategoryDemonstrations } from './categoryDemonstrations';

export const CARDIO_DEMONSTRATIONS: CategoryDemonstrations<'cardio'> = {
  ...JUMP_DEMONSTRATIONS,
  ...DRILL_DEMONSTRATIONS,
  ...FLOOR_CARDIO_DEMONSTRATIONS,
  ...MACHINE_CARDIO_DEMONSTRATIONS,
  ...SPORT_DEMONSTRATIONS,
};
