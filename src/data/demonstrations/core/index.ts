import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { EQUIPMENT_CORE_DEMONSTRATIONS } from './equipment';
import { PLANK_DEMONSTRATIONS } from './planks';
import { SUPERMANS } from './supermans';
import { SUPINE_CORE_DEMONSTRATIONS } from './supine';
import { UPRIGHT_CORE_DEMONSTRATIONS } from './upright';

export const CORE_DEMONSTRATIONS: CategoryDemonstrations<'core'> = {
  ...PLANK_DEMONSTRATIONS,
  ...SUPINE_CORE_DEMONSTRATIONS,
  ...UPRIGHT_CORE_DEMONSTRATIONS,
  ...EQUIPMENT_CORE_DEMONSTRATIONS,
  supermans: SUPERMANS,
};
