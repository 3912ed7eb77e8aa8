import type { BuiltInExercise } from '../../src/data/catalog/builtInExercises';
import { getBuiltInName, getHowTo } from '../../src/data/catalog/exerciseText';
import { getExerciseAppearance } from '../../src/data/demonstrations/findDemonstration';
import type { Demonstration } from '../../src/domain/figure/demonstration';
import type { Picture } from '../../src/domain/figure/drawing/picture';
import { formatViewBox } from '../../src/domain/figure/geometry/formatPath';
import { drawStills, drawThumbnail } from '../../src/domain/figure/stills';
import type { ThemeColors } from '../../src/theme/colors';

export interface SheetRow {
  exercise: BuiltInExercise;
  demonstration: Demonstration;
}

interface Cell {
  x: number;
  y: number;
  width: number;
  height: number;
}

const SHEET_WIDTH = 1400;
const TEXT_WIDTH = 320;
const ROW_HEIGHT = 215;
const COLUMN_COUNT = 6;
const LINE_PATTERN = /\S.{0,44}(?=\s|$)/g;

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function formatText(text: string, x: number, y: number, size = 13): string {
  return `<text x="${x}" y="${y}" font-size="${size}">${escapeXml(text)}</text>`;
}

function formatPicture({ paths, bounds }: Picture, cell: Cell): string {
  const elements = paths.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0, opacity = 1 }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round" opacity="${opacity}"/>`,
  );
  return `<svg x="${cell.x}" y="${cell.y}" width="${cell.width}" height="${cell.height}" viewBox="${formatViewBox(bounds)}">${elements.join('')}</svg>`;
}

/** Every keyframe and, for a movement of up to six, the middle between each pair. */
function listPhases({ keyframes }: Demonstration): number[] {
  const step = keyframes.length <= COLUMN_COUNT ? 0.5 : 1;
  return Array.from(
    { length: (keyframes.length - 1) / step + 1 },
    (_, index) => index * step,
  );
}

function getRowHeight({ demonstration }: SheetRow): number {
  return (
    Math.ceil(listPhases(demonstration).length / COLUMN_COUNT) * ROW_HEIGHT
  );
}

function formatRow({ exercise, demonstration }: SheetRow): string {
  const appearance = getExerciseAppearance(exercise.id, exercise.category);
  const lines = getHowTo(exercise.id, 'en').steps.flatMap(
    (step, index) => `${index + 1}. ${step}`.match(LINE_PATTERN) ?? [],
  );
  const phases = listPhases(demonstration);
  const width =
    (SHEET_WIDTH - TEXT_WIDTH) / Math.min(phases.length, COLUMN_COUNT);
  const stills = drawStills(demonstration, appearance, phases).map(
    (picture, index) => {
      const x = TEXT_WIDTH + (index % COLUMN_COUNT) * width;
      const y = Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT + 5;
      const cell = { x, y, width: width - 8, height: ROW_HEIGHT - 10 };
      return (
        formatPicture(picture, cell) + formatText(`${phases[index]}`, x, y + 12)
      );
    },
  );
  return [
    formatPicture(drawThumbnail(demonstration, appearance), {
      x: 10,
      y: 6,
      width: 48,
      height: 48,
    }),
    formatText(getBuiltInName(exercise.id, 'en'), 66, 26, 17),
    formatText(exercise.id, 66, 45),
    ...lines.map((line, index) => formatText(line, 10, 72 + index * 15)),
    ...stills,
  ].join('');
}

/** An SVG document with one row per exercise: its thumbnail, steps and poses. */
export function formatContactSheet(
  rows: readonly SheetRow[],
  colors: ThemeColors,
): string {
  let height = 0;
  const groups = rows.map(row => {
    const group = `<g transform="translate(0 ${height})"><rect width="${SHEET_WIDTH}" height="1" fill="${colors.track}"/>${formatRow(row)}</g>`;
    height += getRowHeight(row);
    return group;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SHEET_WIDTH}" height="${height}" font-family="Inter, Arial, sans-serif" fill="${colors.text}"><rect width="100%" height="100%" fill="${colors.card}"/>${groups.join('')}</svg>`;
}
