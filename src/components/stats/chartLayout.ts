import { clampNumber } from '../../domain/numbers';

export const PLOT_HEIGHT = 96;
/** The height of a bar whose value is 0. */
const BASELINE_HEIGHT = 2;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_RATIO = 0.66;
const LABEL_GAP = 2;
const NARROW_CHARACTER = /[\s.,ijl]/;

export interface ChartBar {
  /** Unique in its chart, and stable when the data changes. */
  key: string;
  value: number;
  /** The date, period, hour or weekday. */
  title: string;
  /** `value` with its unit. */
  valueText: string;
  axisLabel?: string;
}

interface HorizontalSpan {
  left: number;
  width: number;
}

interface BarFrame extends HorizontalSpan {
  bar: ChartBar;
  height: number;
}

interface LabelFrame extends HorizontalSpan {
  text: string;
}

export function calculateBarFrames(
  bars: readonly ChartBar[],
  chartWidth: number,
): BarFrame[] {
  const maxValue = Math.max(...bars.map(bar => bar.value));
  const columnWidth = chartWidth / bars.length;
  const width = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  return bars.map((bar, index) => ({
    bar,
    left: (index + 0.5) * columnWidth - width / 2,
    width,
    height:
      bar.value > 0
        ? Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * bar.value) / maxValue)
        : BASELINE_HEIGHT,
  }));
}

/** An `x` outside the chart gives the nearest bar. */
export function findBarAt(
  bars: readonly ChartBar[],
  x: number,
  chartWidth: number,
): ChartBar | undefined {
  const index = Math.floor((x / chartWidth) * bars.length);
  return bars[clampNumber(index, 0, bars.length - 1)];
}

/** Centres `text` on a bar, inside the chart. The width is an estimate. */
export function calculateLabelFrame(
  text: string,
  barFrame: BarFrame,
  chartWidth: number,
  fontSize: number,
): LabelFrame {
  const emCount = [...text].reduce(
    (sum, character) => sum + estimateCharacterWidth(character),
    0,
  );
  const width = emCount * fontSize;
  const left = barFrame.left + (barFrame.width - width) / 2;
  return { text, width, left: clampNumber(left, 0, chartWidth - width) };
}

/** While labels overlap, drops every second one, counted from the last. */
export function calculateAxisLabelFrames(
  barFrames: readonly BarFrame[],
  chartWidth: number,
  fontSize: number,
): LabelFrame[] {
  let labelFrames = barFrames.flatMap(frame =>
    frame.bar.axisLabel
      ? calculateLabelFrame(frame.bar.axisLabel, frame, chartWidth, fontSize)
      : [],
  );
  while (hasOverlappingPair(labelFrames)) {
    labelFrames = labelFrames.filter(
      (_, index, { length }) => (length - index) % 2 === 1,
    );
  }
  return labelFrames;
}

/** The height of the tallest bar within `span`. */
export function findMaxBarHeight(
  barFrames: readonly BarFrame[],
  span: HorizontalSpan,
): number {
  return Math.max(
    ...barFrames.map(frame => (hasOverlap(frame, span) ? frame.height : 0)),
  );
}

function hasOverlappingPair(spans: readonly HorizontalSpan[]): boolean {
  return spans.some((span, index) => {
    const nextSpan = spans[index + 1];
    return nextSpan !== undefined && hasOverlap(span, nextSpan);
  });
}

/** In ems. Characters from U+1100 on include Korean and Japanese. */
function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTER.test(character)) {
    return 0.3;
  }
  return character < '\u1100' ? 0.62 : 1;
}

function hasOverlap(first: HorizontalSpan, second: HorizontalSpan): boolean {
  return (
    first.left < second.left + second.width + LABEL_GAP &&
    second.left < first.left + first.width + LABEL_GAP
  );
}
