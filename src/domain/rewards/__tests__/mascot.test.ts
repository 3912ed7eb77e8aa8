import { calculateMascotProgress } from '../mascot';

describe('calculateMascotProgress', () => {
  it.each([
    [0, 1],
    [6, 1],
    [7, 2],
    [29, 2],
    [30, 3],
    [89, 3],
    [90, 4],
    [179, 4],
    [180, 5],
  ])('maps %i check-ins to stage %i', (checkInCount, expectedStage) => {
    expect(calculateMascotProgress(checkInCount).stage).toBe(expectedStage);
  });

  it('measures progress from the threshold of the current stage', () => {
    expect(calculateMascotProgress(48)).toEqual({
      stage: 3,
      next: { stage: 4, remainingCheckIns: 42 },
      fraction: 0.3,
    });
  });

  it('has no next stage after the fifth', () => {
    expect(calculateMascotProgress(2_000)).toEqual({
      stage: 5,
      next: null,
      fraction: 1,
    });
  });
});
