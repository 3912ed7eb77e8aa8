import { getAppearance } from '../artwork/appearance';
import { createTorsoSilhouette } from '../drawing/torsoSilhouette';
import { getBounds, measureBounds } from '../geometry/outlines';
import { drawStills, drawThumbnail } from '../stills';

const APPEARANCE = getAppearance(0, 'core', '#F0B830');
const STANDING = { hip: [0, 93] };

function drawPhase(demonstration, phase) {
  return drawStills(demonstration, APPEARANCE, [phase])[0];
}

describe('drawStills', () => {
  it.each([
    ['right', 'first', 0, '#A2ACC1'],
    ['shaded left', 'second', 2, '#84879a'],
  ])(
    'draws the %s shoe last in the %s half of an alternating loop',
    (_side, _half, phase, expectedColor) => {
      const { paths } = drawPhase(
        {
          isAlternating: true,
          frontParts: ['rightShin'],
          keyframes: [STANDING, { torso: 80 }],
        },
        phase,
      );

      // The heel and the sole follow the upper.
      expect(paths.at(-3).fill).toBe(expectedColor);
    },
  );

  it('keeps the width of the mat under a leg that is raised sideways', () => {
    const drawMat = rightFoot =>
      drawPhase(
        {
          view: 'front',
          ground: 'mat',
          keyframes: [{ ...STANDING, rightFoot }],
        },
        0,
      ).paths[0];

    expect(drawMat({ angle: -90, spread: 80 })).toEqual(
      drawMat({ angle: -90, spread: 50 }),
    );
  });

  it('fits the bounds to the feet under a cropped pull-up bar', () => {
    const { bounds } = drawPhase(
      {
        ground: 'none',
        equipment: [{ type: 'pullUpBar', x: 0, height: 260, isCropped: true }],
        keyframes: [{ hip: [0, 143] }],
      },
      0,
    );

    expect(bounds.bottom).toBeCloseTo(48, 0);
  });
});

describe('drawThumbnail', () => {
  it('omits the ground under a figure in the air', () => {
    const { bounds } = drawThumbnail(
      { keyframes: [STANDING, { hip: [0, 143] }] },
      APPEARANCE,
    );

    expect(bounds.bottom).toBeCloseTo(48, 0);
  });
});

describe('createTorsoSilhouette', () => {
  const cylinderRows = [
    [0, 10, 10, 15],
    [1, 10, 10, 15],
  ];

  it.each([
    [0, 0, 49, 20],
    [0, 90, 49, 30],
    [90, 0, 30, 20],
    [60, 90, 41.8, 30],
  ])(
    'at tilt %i and azimuth %i is %d by %d',
    (tilt, azimuth, expectedWidth, expectedHeight) => {
      const outline = createTorsoSilhouette(cylinderRows, 0, tilt, azimuth);

      expect(measureBounds(getBounds(outline, 0))).toMatchObject({
        width: expect.closeTo(expectedWidth, 1),
        height: expect.closeTo(expectedHeight, 1),
      });
    },
  );
});
