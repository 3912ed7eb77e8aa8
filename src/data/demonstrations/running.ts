import type { Demonstration } from '../../domain/figure/demonstration';
import type { EquipmentItem } from '../../domain/figure/equipment/equipmentItem';
import type { CategoryDemonstrations } from './categoryDemonstrations';
import {
  createRunningStep,
  createWalkingStep,
  getSurfaceHeight,
  type RunningGait,
  type Surface,
} from './gaits';

/** The camera follows the figure, so the stance foot moves along the ground. */
const GAIT_LOOP = {
  isAlternating: true,
  skippedChecks: ['sliding'],
} satisfies Partial<Demonstration>;

/** A slope or a belt is a primitive, which the `support` check ignores. */
const RAISED_GAIT_LOOP = {
  isAlternating: true,
  skippedChecks: ['support'],
} satisfies Partial<Demonstration>;

const JOG: RunningGait = {
  hipHeight: 90,
  torso: 85,
  armSwing: 24,
  stepMs: 420,
  footStrike: [
    [26, 0, 0],
    [-42, 18, -85],
  ],
  toeOff: [
    [-26, 0, -42],
    [22, 13, -18],
  ],
};
const RUN: RunningGait = {
  hipHeight: 89.5,
  torso: 81,
  armSwing: 42,
  stepMs: 390,
  footStrike: [
    [30, 0, 0],
    [-58, 38, -120],
  ],
  toeOff: [
    [-38, 0, -58],
    [28, 28, -32],
  ],
};
const SPRINT: RunningGait = {
  hipHeight: 89,
  torso: 74,
  armSwing: 66,
  stepMs: 290,
  footStrike: [
    [26, 0, -15],
    [-44, 60, -150],
  ],
  toeOff: [
    [-43, 0, -68],
    [36, 42, -28],
  ],
};
const UPHILL_RUN: RunningGait = {
  hipHeight: 84,
  torso: 75,
  armSwing: 52,
  stepMs: 390,
  footStrike: [
    [30, 0, -12],
    [-52, 32, -115],
  ],
  toeOff: [
    [-37, 0, -66],
    [40, 26, -32],
  ],
};

const HILL: Surface = { height: 20, slope: 11 };
const TREADMILL_BELT: Surface = { height: 16, slope: 0 };

const HILLSIDE: EquipmentItem = {
  type: 'polygon',
  points: [
    [-90, 0],
    [90, 0],
    [90, getSurfaceHeight(HILL, 90)],
    [-90, getSurfaceHeight(HILL, -90)],
  ],
  material: 'pad',
  opacity: 0.45,
};

const BACKPACK: EquipmentItem = {
  type: 'rectangle',
  at: { joint: 'chest', offset: [-17, -16], isRotating: true },
  width: 21,
  height: 44,
  cornerRadius: 8,
  material: 'metal',
};

const TREADMILL: EquipmentItem[] = [
  { type: 'bar', from: [-66, 2], to: [-66, 8], width: 6 },
  { type: 'bar', from: [70, 3], to: [84, 120], width: 6 },
  { type: 'bar', from: [82, 108], to: [44, 106] },
  {
    type: 'rectangle',
    at: [0, 10],
    width: 164,
    height: 12,
    cornerRadius: 6,
    material: 'pad',
  },
  {
    type: 'rectangle',
    at: [85, 126],
    width: 30,
    height: 8,
    angle: 55,
    cornerRadius: 3,
    material: 'metal',
  },
];

function createConifer(x: number, height: number): EquipmentItem {
  const rightEdge = [
    [0.03, 0],
    [0.03, 0.14],
    [0.24, 0.14],
    [0.1, 0.44],
    [0.18, 0.44],
    [0.06, 0.7],
    [0.12, 0.7],
  ] as const;
  const leftEdge = rightEdge
    .map(([offsetX, y]) => [-offsetX, y] as const)
    .reverse();
  return {
    type: 'polygon',
    points: [...rightEdge, [0, 1] as const, ...leftEdge].map(([offsetX, y]) => [
      x + offsetX * height,
      y * height,
    ]),
    material: 'accent',
    opacity: 0.22,
  };
}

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
