import type { Anchor } from '../../../domain/figure/equipment/equipmentItem';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { STANDING } from '../poses/standing';
import {
  createBeam,
  createHandle,
  createLever,
  createPad,
  createSeat,
  createWeightStack,
} from './machineParts';

const SHIN_ROLLER: Anchor = {
  joint: 'rightAnkle',
  offset: [9, 7],
  isRotating: true,
};
const CALF_ROLLER: Anchor = {
  joint: 'rightAnkle',
  offset: [-9, 5],
  isRotating: true,
};
const SLED_CENTER: Anchor = { joint: 'rightFoot', offset: [36, 4, -15] };

export const MACHINE_DEMONSTRATIONS = {
  'lat-pulldowns': {
    view: { yaw: 35 },
    fists: 'both',
    keyPoseIndex: 0,
    equipment: [
      ...createWeightStack(92, 200),
      createBeam([74, 200], [8, 200]),
      createBeam([34, 2.5], [34, 66]),
      { type: 'bench', x: -18, width: 42, height: 42 },
      {
        type: 'bar',
        from: [32, 64, -18],
        to: [32, 64, 20],
        width: 11,
        material: 'pad',
        layer: 'rightUpperArm',
      },
      {
        type: 'cable',
        from: [8, 195],
        to: { joint: 'hands' },
        layer: 'rightUpperArm',
      },
      {
        type: 'bar',
        from: { joint: 'hands', offset: [0, 0, -54] },
        to: { joint: 'hands', offset: [0, 0, 54] },
        width: 3,
        material: 'metal',
        layer: 'rightForearm',
        isGripped: true,
      },
    ],
    keyframes: [
      {
        hip: [0, 52],
        torso: 95,
        shrug: 3,
        hands: { at: [8, 162, 34], pole: [0.3, -1, 0.7] },
        feet: { at: [54, 0, 14] },
        durationMs: 1500,
      },
      {
        torso: 105,
        spine: -8,
        shrug: -1,
        hands: { at: [2, 100, 34], pole: [-0.2, -1, 0.4] },
        holdMs: 300,
      },
    ],
  },
  'triceps-pushdowns': {
    fists: 'both',
    keyPoseIndex: 0,
    equipment: [
      ...createWeightStack(84, 196),
      createBeam([66, 196], [42, 196]),
      { type: 'cable', from: [42, 190], to: { joint: 'hands' } },
      {
        type: 'disc',
        at: { joint: 'rightHand' },
        radius: 2,
        material: 'metal',
        layer: 'front',
      },
    ],
    keyframes: [
      {
        ...STANDING,
        hip: [-5, 92],
        torso: 80,
        hands: { angle: -86, flexion: 110 },
        durationMs: 1300,
      },
      { hands: { angle: -82, flexion: 0 }, holdMs: 300 },
    ],
  },
  'seated-cable-rows': {
    fists: 'both',
    equipment: [
      ...createWeightStack(132, 140),
      createBeam([20, 2.5], [114, 2.5]),
      createBeam([98, 2.5], [89, 32]),
      createPad([88, 32], 34, 70),
      { type: 'bench', x: -30, width: 66, height: 34 },
      {
        type: 'cable',
        from: [110, 62],
        to: { joint: 'hands' },
        layer: 'torso',
      },
      createHandle(17),
    ],
    keyframes: [
      {
        hip: [0, 44],
        torso: 84,
        hands: { at: [60, 67, 6] },
        feet: { at: [87, 37, 13], pitch: 70 },
        durationMs: 1400,
      },
      { torso: 94, spine: -8, hands: { at: [14, 63, 9] }, holdMs: 400 },
    ],
  },
  'leg-press': {
    fists: 'both',
    skippedChecks: { support: 'The reclined seat carries the body.' },
    equipment: [
      createBeam([-50, 2.5], [122, 2.5]),
      createBeam([10, 2.5], [122, 114.5]),
      createBeam([122, 2.5], [122, 114.5]),
      createBeam([-40, 2.5], [-40, 52]),
      createBeam([2, 2.5], [2, 26]),
      createPad([-36, 51], 84, 145),
      createPad([10, 32], 26, 40),
      createBeam({ joint: 'rightFoot', offset: [8, -2, -15] }, SLED_CENTER),
      createBeam(
        { joint: 'rightFoot', offset: [12, -8, -15] },
        { joint: 'rightFoot', offset: [28, -31, -15] },
      ),
      createPad({ joint: 'rightFoot', offset: [40, -14, -15] }, 46, 45),
      { type: 'disc', at: SLED_CENTER, radius: 18, material: 'pad' },
      { type: 'disc', at: SLED_CENTER, radius: 3, material: 'metal' },
      createPad({ joint: 'rightFoot', offset: [7, -1, -15] }, 46, 125),
      {
        type: 'bar',
        from: [-2, 30, 26],
        to: [8, 44, 26],
        width: 3,
        material: 'metal',
        layer: 'rightForearm',
      },
    ],
    keyframes: [
      {
        hip: [0, 42],
        torso: 145,
        head: 5,
        hands: { at: [4, 38, 26] },
        feet: { at: [58, 108, 15], pitch: 125 },
      },
      { feet: { at: [41, 91, 15], pitch: 125 }, durationMs: 1400 },
    ],
  },
  'leg-extensions': {
    fists: 'both',
    equipment: [
      ...createWeightStack(-52, 130),
      createBeam([-34, 2.5], [28, 2.5]),
      ...createSeat(54),
      {
        type: 'bar',
        from: [-4, 55, 25],
        to: [16, 55, 25],
        width: 3,
        material: 'metal',
        layer: 'rightForearm',
      },
      ...createLever([43, 63, 8.5], SHIN_ROLLER),
    ],
    keyframes: [
      {
        hip: [0, 64],
        torso: 100,
        head: 6,
        hands: { at: [6, 55, 25] },
        feet: { angle: -1, flexion: 92 },
        durationMs: 1500,
      },
      { feet: { angle: -1, flexion: 4 }, holdMs: 600 },
    ],
  },
  'lying-leg-curls': {
    fists: 'both',
    equipment: [
      ...createWeightStack(112, 120),
      createBeam([-30, 2.5], [94, 2.5]),
      { type: 'bench', x: -36, width: 96, height: 58, depth: 26 },
      { type: 'bar', from: [54, 31], to: [78, 31] },
      createHandle(18),
      ...createLever([-43, 64, 8.5], CALF_ROLLER),
    ],
    keyframes: [
      {
        hip: [0, 68],
        torso: 1,
        head: -8,
        hands: { at: [80, 40, 20], pole: [-1, -1, 0.3] },
        feet: { angle: -175, flexion: 10 },
        durationMs: 1500,
      },
      { feet: { angle: -175, flexion: 118 }, holdMs: 300 },
    ],
  },
  'machine-chest-press': {
    fists: 'both',
    equipment: [
      ...createWeightStack(-52, 172),
      createBeam([-34, 2.5], [28, 2.5]),
      createBeam([-34, 172], [32, 172]),
      ...createSeat(42),
      createBeam([32, 172], { joint: 'leftHand', offset: [0, 9] }),
      createBeam(
        [32, 172],
        { joint: 'rightHand', offset: [0, 9] },
        'rightForearm',
      ),
      {
        type: 'disc',
        at: [32, 172],
        radius: 4,
        material: 'metal',
        layer: 'front',
      },
      createHandle(22),
    ],
    keyframes: [
      {
        hip: [0, 52],
        torso: 100,
        head: 6,
        hands: { at: [14, 91, 31], pole: [-0.6, -0.6, 1] },
        feet: { at: [58, 0, 16] },
        durationMs: 1400,
      },
      { hands: { at: [51, 91, 26], pole: [0, -0.7, 1] } },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'weights'>>;
