import type { Demonstration } from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import {
  createRunningStep,
  createWalkingStep,
  GAIT_LOOP,
} from '../poses/gaits';
import { JOG, RUN, SPRINT, UPHILL_RUN } from './runningGaits';
import {
  BACKPACK,
  createConifer,
  HILL,
  HILLSIDE,
  TREADMILL,
  TREADMILL_BELT,
} from './scenery';

const RAISED_GAIT_LOOP = {
  isAlternating: true,
  skippedChecks: { support: 'The slope or the belt carries the body.' },
} satisfies Partial<Demonstration>;

export const RUNNING_DEMONSTRATIONS: CategoryDemonstrations<'running'> = {
  running: { ...GAIT_LOOP, fists: 'both', keyframes: createRunningStep(RUN) },
  walking: {
    ...GAIT_LOOP,
    keyPoseIndex: 0,
    keyframes: createWalkingStep({ torso: 88, elbowFlexion: 20, stepMs: 580 }),
  },
  jogging: { ...GAIT_LOOP, keyframes: createRunningStep(JOG) },
  hiking: {
    ...RAISED_GAIT_LOOP,
    ground: 'none',
    keyPoseIndex: 0,
    equipment: [HILLSIDE, BACKPACK],
    keyframes: createWalkingStep(
      { torso: 80, elbowFlexion: 35, stepMs: 720 },
      HILL,
    ),
  },
  'treadmill-running': {
    ...RAISED_GAIT_LOOP,
    fists: 'both',
    equipment: TREADMILL,
    keyframes: createRunningStep(RUN, TREADMILL_BELT),
  },
  'trail-running': {
    ...GAIT_LOOP,
    fists: 'both',
    equipment: [createConifer(-70, 150), createConifer(76, 115)],
    keyframes: createRunningStep({
      ...JOG,
      torso: 81,
      armSwing: 36,
      stepMs: 370,
    }),
  },
  sprints: { ...GAIT_LOOP, keyframes: createRunningStep(SPRINT) },
  'hill-repeats': {
    ...RAISED_GAIT_LOOP,
    ground: 'none',
    fists: 'both',
    equipment: [HILLSIDE],
    keyframes: createRunningStep(UPHILL_RUN, HILL),
  },
  'interval-running': { sameAs: 'running' },
  'tempo-run': { sameAs: 'running' },
};
