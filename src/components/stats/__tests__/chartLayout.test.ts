import {
  calculateAxisLabelFrames,
  calculateBarFrames,
  calculateLabelFrame,
  findBarAt,
  findMaxBarHeight,
} from '../chartLayout';

function createBars(values) {
  return values.map((value, index) => ({
    key: String(index),
    value,
    title: '',
    valueText: '',
    axisLabel: `Mar ${index + 1}`,
  }));
}

describe('calculateBarFrames', () => {
  it.each([
    ['scales bars to the highest value', [50, 100], [48, 96]],
    ['draws an empty range as a baseline', [0, 0], [2, 2]],
    ['keeps a small value taller than 0', [0, 1, 999_999], [2, 4, 96]],
  ])('%s', (_title, values, expectedHeights) => {
    expect(
      calculateBarFrames(createBars(values), 300).map(frame => frame.height),
    ).toEqual(expectedHeights);
  });
});

describe('findBarAt', () => {
  it.each([
    [-20, '0'],
    [99, '0'],
    [100, '1'],
    [340, '2'],
  ])('maps x = %i to bar %s', (x, expectedKey) => {
    expect(findBarAt(createBars([1, 2, 3]), x, 300).key).toBe(expectedKey);
  });
});

describe('chart labels', () => {
  const barFrames = calculateBarFrames(createBars([100, 10, 10, 50, 10]), 100);

  it('stay inside the chart', () => {
    expect(calculateLabelFrame('123,456', barFrames[0], 100, 12).left).toBe(0);
  });

  it('are dropped from the axis where they would overlap', () => {
    expect(
      calculateAxisLabelFrames(barFrames, 100, 10).map(label => label.text),
    ).toEqual(['Mar 1', 'Mar 3', 'Mar 5']);
  });

  it('clear the tallest bar that they span', () => {
    expect(findMaxBarHeight(barFrames, { left: 30, width: 40 })).toBe(48);
  });
});
