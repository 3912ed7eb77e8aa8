import { calculatePlateDelay, calculateStaggerDuration } from '../plateStagger';

it.each([
  [2, 2, [0, 0, 0, 0, 0, 0]],
  [2, 3, [0, 0, 0, 0, 0, 0]],
  [1, 6, [0, 0, 90, 180, 270, 360]],
  [4, 1, [0, 180, 90, 0, 0, 0]],
])(
  'delays the plates from %i to %i by %j ms',
  (fromCount, toCount, expectedDelays) => {
    const delays = [0, 1, 2, 3, 4, 5].map(plateIndex =>
      calculatePlateDelay(plateIndex, { fromCount, toCount }),
    );

    expect(delays).toEqual(expectedDelays);
  },
);

it('limits the stagger of 20 plates to 450 ms', () => {
  expect(calculateStaggerDuration({ fromCount: 0, toCount: 20 })).toBe(450);
});
