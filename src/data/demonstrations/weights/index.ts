import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { BARBELL_DEMONSTRATIONS } from './barbell';
import { BENCH_DEMONSTRATIONS } from './bench';
import { MACHINE_DEMONSTRATIONS } from './machines';
import { STANDING_WEIGHTS_DEMONSTRATIONS } from './standing';

export const WEIGHTS_DEMONSTRATIONS: CategoryDemonstrations<'weights'> = {
  ...BARBELL_DEMONSTRATIONS,
  ...STANDING_WEIGHTS_DEMONSTRATIONS,
  ...BENCH_DEMONSTRATIONS,
  ...MACHINE_DEMONSTRATIONS,
};
