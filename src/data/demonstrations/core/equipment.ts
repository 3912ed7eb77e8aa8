import type { EquipmentItem } from '../../../domain/figure/equipment/equipmentItem';
import type { CategoryDemonstrations } from '../categoryDemonstrations';
import { CLASPED_HAND, CROSSED_ARM } from '../poses/arms';
import { HANGING, HANGING_SCENE } from '../poses/hanging';
import { HOLD_TIMING } from '../poses/timing';

const ROMAN_CHAIR: EquipmentItem[] = [
  { type: 'bar', from: [-76, 2.5], to: [24, 2.5], width: 5 },
  { type: 'bar', from: [-56, 4], to: [-4, 58], width: 6 },
  { type: 'bar', from: [10, 4], to: [-14, 47], width: 5 },
  { type: 'bar', from: [-41, 20], to: [-61, 40] },
  {
    type: 'rectangle',
    at: [-63, 17],
    width: 32,
    height: 4,
    angle: -45,
    material: 'pad',
  },
  {
    type: 'rectangle',
    at: [-7, 64],
    width: 28,
    height: 9,
    angle: 45,
    cornerRadius: 4,
    material: 'pad',
  },
  { type: 'disc', at: [-61, 41], radius: 6, material: 'pad', layer: 'front' },
];

export const EQUIPMENT_CORE_DEMONSTRATIONS = {
  'ab-wheel-rollouts': {
    ground: 'mat',
    fists: 'both',
    equipment: [
      {
        type: 'disc',
        at: { joint: 'hands' },
        radius: 10,
        material: 'pad',
        layer: 'rightUpperArm',
      },
      {
        type: 'disc',
        at: { joint: 'hands' },
        radius: 6.5,
        material: 'metal',
        layer: 'rightUpperArm',
      },
    ],
    keyframes: [
      {
        pin: { joint: 'rightKnee', at: [0, 5.5, 8.5] },
        torso: 'auto',
        spine: 16,
        head: -8,
        hands: { at: [52, 10, 11] },
        feet: { angle: -95, flexion: 84, endFlexion: -62 },
        durationMs: 1300,
      },
      {
        spine: 8,
        hands: { at: [136, 10, 11] },
        feet: { angle: -148, flexion: 31, endFlexion: -62 },
        durationMs: 1700,
      },
    ],
  },
  'hanging-knee-raises': {
    ...HANGING_SCENE,
    view: { yaw: 28 },
    keyframes: [
      { ...HANGING, durationMs: 1400 },
      {
        pin: { joint: 'chest', at: [-7, 155.8] },
        torso: 100,
        spine: 20,
        pelvicTilt: 12,
        feet: { angle: 28, flexion: 112, endFlexion: -30 },
        holdMs: 300,
      },
    ],
  },
  'toes-to-bar': {
    ...HANGING_SCENE,
    view: { yaw: 28 },
    keyframes: [
      { ...HANGING, durationMs: 1400 },
      {
        pin: { joint: 'chest', at: [-22, 163.4] },
        shrug: 0,
        torso: 142,
        spine: 40,
        head: -5,
        feet: { angle: 92, spread: -1, endFlexion: -15 },
        durationMs: 1200,
      },
    ],
  },
  'back-extensions': {
    equipment: ROMAN_CHAIR,
    skippedChecks: { support: 'The Roman chair carries the body.' },
    keyPoseIndex: 0,
    keyframes: [
      {
        hip: [0, 88],
        torso: 45,
        hands: CROSSED_ARM,
        feet: { angle: -135 },
        durationMs: 1200,
        holdMs: 400,
      },
      { torso: -28, spine: 6, durationMs: 1400 },
    ],
  },
  'pallof-press': {
    view: { yaw: 36, pitch: 10 },
    fists: 'both',
    equipment: [
      { type: 'bar', from: [28, 2, 125], to: [28, 170, 125], width: 6 },
      {
        type: 'band',
        from: [28, 126, 125],
        to: { joint: 'hands' },
        layer: 'front',
      },
    ],
    keyframes: [
      {
        hip: [-4, 90],
        torso: 86,
        hands: { ...CLASPED_HAND, at: [19, -13, 3] },
        feet: { at: [13, 0, 20], turnout: 8 },
      },
      { hands: { ...CLASPED_HAND, at: [59.5, -7, 3] }, holdMs: 2000 },
    ],
  },
  'l-sit': {
    fists: 'both',
    equipment: [{ type: 'dipBars', x: 0, height: 100 }],
    keyframes: [
      {
        pin: { joint: 'chest', at: [0, 163.4] },
        shrug: -2,
        hands: { at: [0, 100, 25] },
        feet: { angle: -90, endFlexion: -40 },
      },
      {
        torso: 80,
        spine: 10,
        head: -12,
        feet: { angle: 1, endFlexion: -55 },
        ...HOLD_TIMING,
      },
    ],
  },
} satisfies Partial<CategoryDemonstrations<'core'>>;
