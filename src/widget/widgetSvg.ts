import type { WidgetSegment } from '../domain/widgetSnapshot';
import type { ThemeColors } from '../theme/colors';
import type { WidgetIconName } from './widgetContent';

// A widget cannot contain react-native-svg components, so its graphics are SVG markup.

export const SEGMENT_BAR_HEIGHT = 10;
const MAX_SEGMENT_GAP = 4;
const MAX_TOTAL_SEGMENT_GAP = 40;
const RING_RADIUS = 45;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

/** Lucide icons, on a 24 × 24 grid. */
const ICON_PATHS: Record<WidgetIconName, string> = {
  check: 'M20 6 9 17l-5-5',
  moon: 'M20.985 12.486a9 9 0 1 1-9.473-9.472c.405-.022.617.46.402.803a6 6 0 0 0 8.268 8.268c.344-.215.825-.004.803.401',
  plus: 'M5 12h14M12 5v14',
  refresh: 'M21 12a9 9 0 1 1-9-9c2.52 0 4.93 1 6.74 2.74L21 8M21 3v5h-5',
};

function createSvg(width: number, height: number, body: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" fill="none" stroke-linecap="round" stroke-linejoin="round">${body}</svg>`;
}

export function createIconSvg(iconName: WidgetIconName, color: string): string {
  const path = `<path d="${ICON_PATHS[iconName]}" stroke="${color}" stroke-width="3"/>`;
  return createSvg(24, 24, path);
}

export function createRingSvg(percentage: number, colors: ThemeColors): string {
  const circle = `cx="50" cy="50" r="${RING_RADIUS}" stroke-width="10"`;
  const arcLength = (RING_CIRCUMFERENCE * percentage) / 100;
  const track = `<circle ${circle} stroke="${colors.heroTrack}"/>`;
  const arc = `<circle ${circle} stroke="${colors.accentFill}" stroke-dasharray="${arcLength} ${RING_CIRCUMFERENCE}" transform="rotate(-90 50 50)"/>`;
  // A round cap draws a dot even for an arc of length 0.
  return createSvg(100, 100, percentage > 0 ? track + arc : track);
}

export function createSegmentBarSvg(
  segments: WidgetSegment[],
  width: number,
  colors: ThemeColors,
): string {
  const gap = Math.min(
    MAX_SEGMENT_GAP,
    MAX_TOTAL_SEGMENT_GAP / segments.length,
  );
  const stride = (width + gap) / segments.length;
  const createBar = (index: number, fraction: number, color: string): string =>
    `<rect x="${index * stride}" width="${(stride - gap) * fraction}" height="${SEGMENT_BAR_HEIGHT}" rx="${SEGMENT_BAR_HEIGHT / 2}" fill="${color}"/>`;

  const bars = segments.map(
    ({ category, fraction }, index) =>
      createBar(index, 1, colors.heroTrack) +
      createBar(index, fraction, colors.categories[category]),
  );
  return createSvg(width, SEGMENT_BAR_HEIGHT, bars.join(''));
}
