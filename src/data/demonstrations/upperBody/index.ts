import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { BAND_DEMONSTRATIONS } from './bands';
import { DIP_DEMONSTRATIONS } from './dips';
import { PULL_UP_DEMONSTRATIONS } from './pullUps';
import { PUSH_UP_DEMONSTRATIONS } from './pushUps';
import { SHOULDER_DEMONSTRATIONS } from './shoulders';
import { WALL_HANDSTAND } from './wallHandstand';

export const UPPER_BODY_DEMONSTRATIONS: CategoryDemonstrations<'upperBody'> = {
  ...PUSH_UP_DEMONSTRATIONS,
  ...PULL_UP_DEMONSTRATIONS,
  ...DIP_DEMONSTRATIONS,
  ...BAND_DEMONSTRATIONS,
  ...SHOULDER_DEMONSTRATIONS,
  'wall-handstand': WALL_HANDSTAND,
};
