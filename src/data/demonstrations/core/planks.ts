import type { Demonstration, Pose } from '../../../domain/figure/demonstration';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { HAND_ON_HIP } from '../poses/arms';
import { getHeelTarget } from '../poses/feet';
import { ALL_FOURS, HIGH_PLANK } from '../poses/floor';
import { HOLD_TIMING } from '../poses/timing';

interface SidePlankAngles {
  torso: number;
  sideBend: number;
  armSpread: number;
  legSpread: number;
}

const SIDE_PLANK_SCENE = {
  view: { yaw: 10, pitch: 10 },
  ground: 'mat',
  fists: 'right',
} satisfies Partial<Demonstration>;

/** On the right forearm with stacked feet. The spreads are those of the lower limbs. */
function createSidePlank({
  torso,
  sideBend,
  armSpread,
  legSpread,
}: SidePlankAngles): Pose {
  const angle = torso - 180;
  return {
    pin: { joint: 'rightElbow', at: [-50, 4] },
    torso,
    turn: 90,
    sideBend,
    rightHand: { angle, spread: armSpread, rotation: -35, flexion: 90 },
    leftHand: HAND_ON_HIP,
    rightFoot: { angle, spread: legSpread },
    leftFoot: { angle, spread: -legSpread - 4 },
  };
}

export const PLANK_DEMONSTRATIONS = {
  plank: {
    ground: 'mat',
    fists: 'both',
    keyframes: [
      {
        pin: { joint: 'chest', at: [128, 34] },
        torso: 8,
        head: -3,
        hands: { at: [165, 4, 15], pole: [0, -1, 0] },
        feet: { at: [0, 0], pitch: -78 },
      },
      { pin: { joint: 'chest', at: [134.8, 34] }, torso: 7.4, holdMs: 2500 },
    ],
  },
  'side-plank': {
    ...SIDE_PLANK_SCENE,
    keyframes: [
      createSidePlank({
        torso: 154,
        sideBend: -25,
        armSpread: 39,
        legSpread: -24,
      }),
      {
        ...createSidePlank({
          torso: 163,
          sideBend: 0,
          armSpread: 73,
          legSpread: -2,
        }),
        ...HOLD_TIMING,
      },
    ],
  },
  'side-plank-hip-lifts': {
    ...SIDE_PLANK_SCENE,
    keyPoseIndex: 0,
    keyframes: [
      createSidePlank({
        torso: 165,
        sideBend: 7,
        armSpread: 86,
        legSpread: 3.5,
      }),
      createSidePlank({
        torso: 158,
        sideBend: -18,
        armSpread: 44,
        legSpread: -16.5,
      }),
    ],
  },
  'bird-dogs': {
    ground: 'mat',
    isAlternating: true,
    keyframes: [
      { ...ALL_FOURS, feet: { ...ALL_FOURS.feet, flexion: 90 } },
      {
        rightHand: { at: [103.5, 60] },
        leftFoot: { angle: -181, endFlexion: -15 },
        arc: { rightHand: -12, leftFoot: -6 },
        durationMs: 1200,
        holdMs: 1000,
      },
    ],
  },
  'shoulder-taps': {
    view: { yaw: 60, pitch: 6 },
    ground: 'mat',
    isAlternating: true,
    frontParts: ['rightForearm', 'leftForearm'],
    keyframes: [
      {
        ...HIGH_PLANK,
        head: -18,
        hands: { at: [125, 0] },
        feet: { at: [0, 0, 22], pitch: -72 },
        durationMs: 550,
      },
      {
        leftHand: {
          at: [130, 47, 8],
          pitch: 50,
          turnout: -90,
          pole: [0.2, -1, -0.4],
        },
        arc: { leftHand: 4 },
        durationMs: 550,
      },
    ],
  },
  'bear-plank': {
    ground: 'mat',
    keyframes: [
      { ...ALL_FOURS, feet: { at: [-42, 0], pitch: -75 } },
      { hip: [0, 56], ...HOLD_TIMING },
    ],
  },
  'reverse-plank': {
    ground: 'mat',
    keyframes: [
      {
        hip: [0, 10.5],
        torso: 'auto',
        head: 10,
        hands: { at: [-36, 0, 20] },
        feet: getHeelTarget(86.8, 50),
      },
      { hip: [6.2, 40.3], head: 4, ...HOLD_TIMING },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'core'>>;
