import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { KNEELING_YOGA_DEMONSTRATIONS } from './kneeling';
import { LYING_YOGA_DEMONSTRATIONS } from './lying';
import { SEATED_YOGA_DEMONSTRATIONS } from './seated';
import { STANDING_YOGA_DEMONSTRATIONS } from './standing';
import { SUN_SALUTATION } from './sunSalutation';

export const YOGA_DEMONSTRATIONS: CategoryDemonstrations<'yoga'> = {
  'sun-salutation': SUN_SALUTATION,
  ...STANDING_YOGA_DEMONSTRATIONS,
  ...KNEELING_YOGA_DEMONSTRATIONS,
  ...SEATED_YOGA_DEMONSTRATIONS,
  ...LYING_YOGA_DEMONSTRATIONS,
};
