import type { CategoryDemonstrations } from './categoryDemonstrations';
import { SUN_SALUTATION } from './sunSalutation';
import { KNEELING_YOGA_DEMONSTRATIONS } from './yogaKneeling';
import { LYING_YOGA_DEMONSTRATIONS } from './yogaLying';
import { SEATED_YOGA_DEMONSTRATIONS } from './yogaSeated';
import { STANDING_YOGA_DEMONSTRATIONS } from './yogaStanding';

export const YOGA_DEMONSTRATIONS: CategoryDemonstrations<'yoga'> = {
  'sun-salutation': SUN_SALUTATION,
  ...STANDING_YOGA_DEMONSTRATIONS,
  ...KNEELING_YOGA_DEMONSTRATIONS,
  ...SEATED_YOGA_DEMONSTRATIONS,
  ...LYING_YOGA_DEMONSTRATIONS,
};
