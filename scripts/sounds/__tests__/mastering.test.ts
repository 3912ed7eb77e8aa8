import { measureLoudness } from '../mastering';
import { renderSignal } from '../signal';

const renderSine = (frequency, duration) =>
  renderSignal(duration, time => Math.sin(2 * Math.PI * frequency * time));

// Unweighted, a full-scale sine measures -3 dBFS.
it.each([
  [100, -22],
  [300, -6],
  [3500, 1],
])(
  'measures a full-scale %d Hz sine as %d dBFS',
  (frequency, expectedLoudness) => {
    expect(measureLoudness(renderSine(frequency, 0.5))).toBeCloseTo(
      expectedLoudness,
      0,
    );
  },
);

it('measures a 50 ms tone as 3 dB quieter than a sustained tone', () => {
  expect(
    measureLoudness(renderSine(1000, 0.05)) -
      measureLoudness(renderSine(1000, 0.5)),
  ).toBeCloseTo(-3, 0);
});
