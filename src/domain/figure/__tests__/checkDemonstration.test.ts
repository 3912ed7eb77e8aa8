import { checkDemonstration } from '../checks/checkDemonstration';

const CROUCH = { hip: [0, 85], feet: { at: [13, 0] } };
const FLOATING = { hip: [0, 130] };
const SLIDE = [CROUCH, { feet: { at: [23, 0] } }];

function listFailedChecks(demonstration) {
  return [
    ...new Set(checkDemonstration(demonstration).map(({ check }) => check)),
  ];
}

describe('checkDemonstration', () => {
  it('accepts a shallow squat', () => {
    expect(
      listFailedChecks({ keyframes: [CROUCH, { hip: [-15, 65], torso: 65 }] }),
    ).toEqual([]);
  });

  it.each([
    ['penetration', { feet: { at: [13, -3] } }],
    ['reach', { hands: { at: [90, 130] } }],
    ['support', { feet: { at: [13, 5] } }],
    ['trunkLimit', { headTurn: 120 }],
    ['shoulderLimit', { hands: { angle: 150 } }],
    ['elbowLimit', { hands: { angle: -90, flexion: -20 } }],
    ['wristLimit', { hands: { angle: -90, endFlexion: 140 } }],
    ['hipLimit', { leftFoot: { angle: -170 } }],
    ['kneeLimit', { leftFoot: { angle: 0, flexion: 175 } }],
    ['ankleLimit', { leftFoot: { angle: 0, endFlexion: 70 } }],
  ])('reports only %s for %j', (expectedCheck, fault) => {
    expect(listFailedChecks({ keyframes: [{ ...CROUCH, ...fault }] })).toEqual([
      expectedCheck,
    ]);
  });

  it('reports a foot that slides along the floor', () => {
    expect(checkDemonstration({ keyframes: SLIDE })[0]).toEqual({
      check: 'sliding',
      message:
        'sliding rightFoot: 10.0 is outside [0, 1.5] at 100% from keyframe 0 to 1',
    });
  });

  it('reports an elbow that flips to the other side', () => {
    const createHands = poleY => ({
      relativeTo: 'chest',
      at: [35, 0],
      pole: [0, poleY, 0.01],
    });
    const keyframes = [
      { ...CROUCH, hands: createHands(-1) },
      { hands: createHands(1) },
    ];

    expect(listFailedChecks({ keyframes })).toEqual(['discontinuity']);
  });

  it('reports a penetration that occurs only between keyframes', () => {
    const keyframes = [
      { ...CROUCH, leftFoot: { angle: -40 } },
      { leftFoot: { angle: -140 } },
    ];

    expect(listFailedChecks({ keyframes })).toContain('penetration');
  });

  it('reports a foot inside a box', () => {
    const equipment = [{ type: 'box', x: -10, width: 40, height: 20 }];

    expect(listFailedChecks({ equipment, keyframes: [CROUCH] })).toEqual([
      'penetration',
    ]);
  });

  it('accepts a figure that hangs from a pull-up bar', () => {
    const equipment = [{ type: 'pullUpBar', x: 0, height: 216 }];

    expect(listFailedChecks({ equipment, keyframes: [FLOATING] })).toEqual([]);
  });

  it('accepts any change of position at a cut', () => {
    const keyframes = [CROUCH, { hip: [90, 85], feet: { at: [103, 0] } }].map(
      pose => ({ ...pose, durationMs: 0 }),
    );

    expect(listFailedChecks({ keyframes })).toEqual([]);
  });

  it('omits a skipped check', () => {
    expect(
      listFailedChecks({
        keyframes: SLIDE,
        skippedChecks: { sliding: 'The feet are on sliders.' },
      }),
    ).toEqual([]);
  });
});
