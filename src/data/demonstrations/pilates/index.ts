import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { PRONE_PILATES_DEMONSTRATIONS } from './prone';
import { SEATED_PILATES_DEMONSTRATIONS } from './seated';
import { SIDE_KICKS } from './sideKicks';
import { STANDING_ROLL_DOWN } from './standingRollDown';
import { SUPINE_PILATES_DEMONSTRATIONS } from './supine';

export const PILATES_DEMONSTRATIONS: CategoryDemonstrations<'pilates'> = {
  ...SUPINE_PILATES_DEMONSTRATIONS,
  ...SEATED_PILATES_DEMONSTRATIONS,
  ...PRONE_PILATES_DEMONSTRATIONS,
  'side-kicks': SIDE_KICKS,
  'standing-roll-down': STANDING_ROLL_DOWN,
};
