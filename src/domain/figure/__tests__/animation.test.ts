import { sampleAnimation } from '../animation';
import { getAppearance } from '../artwork/appearance';

const ARM_SWEEP = {
  keyframes: [
    { hip: [0, 93], hands: { angle: 20 }, holdMs: 0 },
    { hands: { angle: 160 }, durationMs: 400, holdMs: 300 },
  ],
};

function sampleAllSlices(demonstration) {
  const slices = sampleAnimation(
    demonstration,
    getAppearance(0, 'core', '#F0B830'),
  );
  let result = slices.next();
  while (!result.done) {
    result = slices.next();
  }
  return result.value;
}

describe('sampleAnimation', () => {
  it('includes the holds in the duration of the loop', () => {
    expect(sampleAllSlices(ARM_SWEEP).durationMs).toBe(1700);
  });

  it('fits the bounds to a hand that is highest between keyframes', () => {
    expect(sampleAllSlices(ARM_SWEEP).bounds.top).toBeCloseTo(215, -1);
  });
});
