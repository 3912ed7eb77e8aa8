import { calculatePlatePositions } from '../barbellLayout';

const SET_COUNTS = Array.from({ length: 20 }, (_, index) => index + 1);
const SLEEVE_START_X = 238;
const SLEEVE_END_X = 314.5;
const TOLERANCE = 1e-9;

describe.each(SET_COUNTS)('calculatePlatePositions(%i)', setCount => {
  const positions = calculatePlatePositions(setCount);

  it('returns one position per set', () => {
    expect(positions).toHaveLength(setCount);
  });

  it('fits the sleeve without overlap', () => {
    let previousEndX = SLEEVE_START_X;
    for (const { plate, collar } of positions) {
      expect(plate.width).toBeGreaterThanOrEqual(3);
      expect(plate.x + TOLERANCE).toBeGreaterThanOrEqual(previousEndX);
      previousEndX = plate.x + plate.width;
      expect(collar.x + TOLERANCE).toBeGreaterThanOrEqual(previousEndX);
      expect(collar.x + collar.width).toBeLessThanOrEqual(SLEEVE_END_X);
    }
  });

  it('centers every plate on the bar within the viewBox', () => {
    for (const { plate } of positions) {
      expect(plate.y).toBeGreaterThan(0);
      expect(plate.y + plate.height / 2).toBeCloseTo(48);
    }
  });
});

it.each([
  [5, [87, 82, 77, 72, 67]],
  [11, [87, 87, 87, 87, 87, 78, 78, 78, 78, 78, 69]],
])('tapers %i plates to heights %j', (setCount, expectedHeights) => {
  expect(
    calculatePlatePositions(setCount).map(({ plate }) => plate.height),
  ).toEqual(expectedHeights);
});
