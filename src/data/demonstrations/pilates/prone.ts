import type {
  Keyframe,
  LimbAngles,
} from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { HIGH_PLANK, PRONE } from '../poses/floor';
import { REVERSING_ON_MAT } from '../poses/timing';

const HOVERING_LEG: LimbAngles = { angle: -182, endFlexion: -60 };
const RAISED_LEG: LimbAngles = { ...HOVERING_LEG, angle: -195 };

const PLANK_LEG_LIFT: Keyframe = { rightFoot: HOVERING_LEG, durationMs: 600 };

/** Bends the knee of `limb`, then moves its heel toward the hip `pulseCount` times. */
function createHeelPulses(
  limb: 'rightFoot' | 'feet',
  pulseCount: number,
): Keyframe[] {
  return Array.from({ length: 2 * pulseCount - 1 }, (_, index) => ({
    [limb]: { ...PRONE.feet, flexion: index % 2 === 0 ? 135 : 100 },
    durationMs: index === 0 ? 550 : 230,
    holdMs: 0,
  }));
}

export const PRONE_PILATES_DEMONSTRATIONS = {
  swan: {
    ...REVERSING_ON_MAT,
    keyframes: [
      {
        ...PRONE,
        hands: { at: [50, 0, 29], pole: [-1, 0.25, 0.3] },
        holdMs: 400,
      },
      {
        torso: 10,
        spine: -20,
        head: -18,
        durationMs: 700,
        isPassThrough: true,
      },
      { torso: 46, spine: -62, head: -2, durationMs: 1100, holdMs: 500 },
    ],
  },
  'pilates-swimming': {
    ...REVERSING_ON_MAT,
    keyframes: [
      {
        ...PRONE,
        torso: 12,
        spine: -26,
        head: -4,
        rightHand: { angle: 24, spread: 8 },
        leftHand: { angle: 2, spread: 8 },
        rightFoot: HOVERING_LEG,
        leftFoot: RAISED_LEG,
        holdMs: 0,
      },
      {
        rightHand: { angle: 2, spread: 8 },
        leftHand: { angle: 24, spread: 8 },
        rightFoot: RAISED_LEG,
        leftFoot: HOVERING_LEG,
        durationMs: 400,
        holdMs: 0,
      },
    ],
  },
  'single-leg-kick': {
    ground: 'mat',
    isAlternating: true,
    keyframes: [
      {
        ...PRONE,
        torso: 30,
        spine: -52,
        hands: { angle: -88, flexion: 87 },
        feet: { ...PRONE.feet, flexion: 60 },
        durationMs: 400,
        isPassThrough: true,
      },
      ...createHeelPulses('rightFoot', 2).map(keyframe => ({
        ...keyframe,
        leftFoot: PRONE.feet,
      })),
    ],
  },
  'double-leg-kick': {
    ground: 'mat',
    isAlternating: true,
    keyframes: [
      {
        ...PRONE,
        head: 0,
        headTurn: 80,
        hands: { relativeTo: 'hip', at: [-13, 18, 4], pole: [0, 0, 1] },
      },
      ...createHeelPulses('feet', 3),
      {
        torso: 26,
        spine: -48,
        headTurn: 0,
        hands: { relativeTo: 'hip', at: [-20, -10, 3], pole: [0, 0, 1] },
        feet: HOVERING_LEG,
        holdMs: 700,
      },
    ],
  },
  'leg-pull-front': {
    ground: 'mat',
    isAlternating: true,
    keyPoseIndex: 1,
    keyframes: [
      { ...HIGH_PLANK, durationMs: 600 },
      PLANK_LEG_LIFT,
      { ...PLANK_LEG_LIFT, leftFoot: { ...HIGH_PLANK.feet, pitch: -36 } },
      PLANK_LEG_LIFT,
    ],
  },
} satisfies Partial<CategoryDemonstrations<'pilates'>>;
