import { solveTransition } from '../solver/solveTransition';
import { listTransitions, solveKeyframes } from '../solver/transitions';

const UPRIGHT = { hip: [0, 93] };

function solvePose(pose) {
  return solveKeyframes({ keyframes: [pose] })[0];
}

function getPosition(skeleton, joint) {
  return skeleton.joints[joint].position.map(
    value => Math.round(value * 10) / 10 + 0,
  );
}

describe('solveKeyframes', () => {
  it.each([
    ['a forward arm', { hands: { angle: 0 } }, 'rightWrist', [56, 142, 17]],
    [
      'a spread arm',
      { hands: { angle: -90, spread: 90 } },
      'leftWrist',
      [0, 142, -73],
    ],
    [
      'a rotated arm',
      { hands: { angle: -90, rotation: 90, flexion: 90 } },
      'rightWrist',
      [0, 112, 43],
    ],
    ['a shrug', { shrug: 6 }, 'rightShoulder', [0, 148, 17]],
    ['a twist', { twist: 90 }, 'rightShoulder', [-17, 142, 0]],
    ['a lean', { lean: 90 }, 'chest', [0, 93, 49]],
    [
      'a mirrored target',
      { feet: { at: [30, 20, 25] } },
      'leftFoot',
      [30, 23, -25],
    ],
    [
      'a body-relative target',
      { leftHand: { relativeTo: 'hip', at: [0, 15, 20] } },
      'leftWrist',
      [0, 108, -20],
    ],
    [
      'a pin',
      { pin: { joint: 'rightKnee', at: [10, 5, 8.5] } },
      'hip',
      [10, 48, 0],
    ],
  ])('solves %s', (_, pose, joint, expectedPosition) => {
    expect(getPosition(solvePose({ ...UPRIGHT, ...pose }), joint)).toEqual(
      expectedPosition,
    );
  });

  it('keeps the hip at z = 0 under a pin without z', () => {
    const skeleton = solvePose({ pin: { joint: 'leftKnee', at: [10, 5] } });

    expect(getPosition(skeleton, 'hip')).toEqual([10, 48, 0]);
  });

  it('straightens the legs of a wide stance with an automatic hip height', () => {
    const skeleton = solvePose({
      hip: [0, 'auto'],
      feet: { at: [13, 0, 48.5] },
    });

    expect(getPosition(skeleton, 'hip')).toEqual([0, 83, 0]);
  });

  it.each(['rightHand', 'leftFoot'])(
    'straightens %s in an automatic plank',
    limb => {
      const { limbs } = solvePose({
        hip: 'auto',
        torso: 'auto',
        hands: { at: [125, 0, 30] },
        feet: { at: [0, 0], pitch: -72 },
      });

      expect(limbs[limb].angles.flexion).toBeLessThan(4);
      expect(limbs[limb].reachError).toBe(0);
    },
  );

  it('reports angles for a target that reproduce its pose', () => {
    const target = solvePose({
      ...UPRIGHT,
      leftHand: { at: [25, 120, -35], pole: [0, -1, -1] },
    });

    const free = solvePose({
      ...UPRIGHT,
      leftHand: target.limbs.leftHand.angles,
    });

    expect(getPosition(free, 'leftWrist')).toEqual([25, 123, -35]);
  });

  it('inherits omitted fields from the first keyframe', () => {
    const keyframes = [{ ...UPRIGHT, torso: 70 }, { torso: 40 }, {}];

    expect(solveKeyframes({ keyframes }).map(({ torso }) => torso)).toEqual([
      70, 40, 70,
    ]);
  });

  it('rejects an automatic hip without a foot target', () => {
    expect(() => solvePose({ hip: 'auto' })).toThrow(
      "hip: 'auto' requires a foot with a world target",
    );
  });
});

describe('listTransitions', () => {
  it('retraces the durations of a reversing movement', () => {
    const keyframes = [UPRIGHT, { durationMs: 200 }, { durationMs: 300 }];

    const transitions = listTransitions({ keyframes, isReversing: true });

    expect(transitions.map(({ durationMs }) => durationMs)).toEqual([
      200, 300, 300, 200,
    ]);
  });

  it('lifts the other foot in the second half of an alternating movement', () => {
    const keyframes = [
      { hip: [0, 90], feet: { at: [13, 0] } },
      { arc: { rightFoot: 20 } },
    ];

    const transitions = listTransitions({ keyframes, isAlternating: true });

    expect(
      getPosition(solveTransition(transitions[2], 0.5), 'leftFoot'),
    ).toEqual([13, 23, -8.5]);
  });
});

describe('solveTransition', () => {
  it('closes a full arm circle the short way', () => {
    const keyframes = [-45, 90, 225].map(angle => ({
      ...UPRIGHT,
      hands: { angle },
    }));

    const skeleton = solveTransition(listTransitions({ keyframes })[2], 0.5);

    expect(getPosition(skeleton, 'rightWrist')).toEqual([0, 86, 17]);
  });

  it('keeps a resting hip still while the chest rises over planted hands', () => {
    const keyframes = [
      { hip: [0, 10], torso: 0, hands: { at: [40, 0] }, feet: { angle: 180 } },
      { torso: 40 },
    ];

    const skeleton = solveTransition(listTransitions({ keyframes })[0], 0.5);

    expect(getPosition(skeleton, 'hip')).toEqual([0, 10, 0]);
  });
});
