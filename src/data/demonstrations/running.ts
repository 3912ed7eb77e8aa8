import type { CategoryDemonstrations } from './categoryDemonstrations';

export const RUNNING_DEMONSTRATIONS: CategoryDemonstrations<'running'> = {
  running: {
    fists: 'both',
    isAlternating: true,
    skippedChecks: ['sliding'],
    keyframes: [
      {
        hip: [0, 89.5],
        torso: 81,
        head: -5,
        rightHand: { angle: -140, flexion: 85 },
        leftHand: { angle: -68, flexion: 100 },
        rightFoot: { at: [32, 0] },
        leftFoot: { at: [-58, 38], pitch: -120 },
        arc: { hip: 4, leftFoot: 3 },
        durationMs: 190,
        isPassThrough: true,
      },
      {
        hip: [0, 90],
        rightHand: { angle: -58, flexion: 100 },
        leftHand: { angle: -150, flexion: 85 },
        rightFoot: { at: [-36, 0], pitch: -58 },
        leftFoot: { at: [34, 34], pitch: -28 },
        arc: { hip: -4, leftFoot: -5 },
        durationMs: 260,
        isPassThrough: true,
      },
    ],
  },
  'tempo-run': { sameAs: 'running' },
};
