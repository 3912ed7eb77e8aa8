import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { DRILL_DEMONSTRATIONS } from './drills';
import { FLOOR_CARDIO_DEMONSTRATIONS } from './floor';
import { JUMP_DEMONSTRATIONS } from './jumps';
import { MACHINE_CARDIO_DEMONSTRATIONS } from './machines';
import { SPORT_DEMONSTRATIONS } from './sports';

export const CARDIO_DEMONSTRATIONS: CategoryDemonstrations<'cardio'> = {
  ...JUMP_DEMONSTRATIONS,
  ...DRILL_DEMONSTRATIONS,
  ...FLOOR_CARDIO_DEMONSTRATIONS,
  ...MACHINE_CARDIO_DEMONSTRATIONS,
  ...SPORT_DEMONSTRATIONS,
};
