import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { FLOOR_LOWER_BODY_DEMONSTRATIONS } from './floor';
import { LUNGE_DEMONSTRATIONS } from './lunges';
import { SQUAT_DEMONSTRATIONS } from './squats';
import { STANDING_LOWER_BODY_DEMONSTRATIONS } from './standing';

export const LOWER_BODY_DEMONSTRATIONS: CategoryDemonstrations<'lowerBody'> = {
  ...SQUAT_DEMONSTRATIONS,
  ...LUNGE_DEMONSTRATIONS,
  ...STANDING_LOWER_BODY_DEMONSTRATIONS,
  ...FLOOR_LOWER_BODY_DEMONSTRATIONS,
};
