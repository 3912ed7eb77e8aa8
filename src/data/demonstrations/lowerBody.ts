import type { CategoryDemonstrations } from './categoryDemonstrations';
import { FLOOR_LOWER_BODY_DEMONSTRATIONS } from './lowerBodyFloor';
import { LUNGE_DEMONSTRATIONS } from './lowerBodyLunges';
import { SQUAT_DEMONSTRATIONS } from './lowerBodySquats';
import { STANDING_LOWER_BODY_DEMONSTRATIONS } from './lowerBodyStanding';

export const LOWER_BODY_DEMONSTRATIONS: CategoryDemonstrations<'lowerBody'> = {
  ...SQUAT_DEMONSTRATIONS,
  ...LUNGE_DEMONSTRATIONS,
  ...STANDING_LOWER_BODY_DEMONSTRATIONS,
  ...FLOOR_LOWER_BODY_DEMONSTRATIONS,
};
