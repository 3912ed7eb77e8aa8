import { darkColors } from '../../theme/colors';
import { createRingSvg, createSegmentBarSvg } from '../widgetSvg';

function listBars(fractions, barWidth) {
  const segments = fractions.map(fraction => ({ category: 'core', fraction }));
  const svg = createSegmentBarSvg(segments, barWidth, darkColors);
  return [...svg.matchAll(/<rect x="(.+?)" width="(.+?)"/g)].map(
    ([, x, width]) => ({
      x: Number(x),
      width: Number(width),
    }),
  );
}

it('draws no arc at 0%', () => {
  expect(createRingSvg(0, darkColors)).not.toContain('stroke-dasharray');
});

it('draws half of the circumference at 50%', () => {
  expect(createRingSvg(50, darkColors)).toMatch(
    /stroke-dasharray="141\.37\d* 282\.74\d*"/,
  );
});

it('fills each track by the fraction of its segment', () => {
  expect(listBars([1, 0.25], 204)).toEqual([
    { x: 0, width: 100 },
    { x: 0, width: 100 },
    { x: 104, width: 100 },
    { x: 104, width: 25 },
  ]);
});

it('fits 200 segments in the bar', () => {
  const { x, width } = listBars(Array(200).fill(1), 120).at(-1);

  expect(x).toBeCloseTo(119.6);
  expect(width).toBeCloseTo(0.4);
});
