import { getCyclicElement } from './arrays';
import { getPointDistance, type Bounds, type Outline } from './outlines';

/** Path data is in whole millimetres, since integers format fastest. SVG's y points down. */
export const PATH_UNITS_PER_CENTIMETRE = 10;
const HANDLE_LENGTH_RATIO = 0.34;

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * PATH_UNITS_PER_CENTIMETRE)} ${Math.round(-y * PATH_UNITS_PER_CENTIMETRE)}`;
}

export function formatViewBox({ left, right, bottom, top }: Bounds): string {
  return `${formatPoint(left, top)} ${formatPoint(right - left, bottom - top)}`;
}

/** Unit tangents of a centripetal spline; zero at a corner. */
function listTangents(outline: Outline): Outline {
  return outline.map((point, index) => {
    if (point[2]) {
      return [0, 0];
    }
    const previous = getCyclicElement(outline, index - 1);
    const next = getCyclicElement(outline, index + 1);
    const before = Math.sqrt(getPointDistance(previous, point)) || 1;
    const after = Math.sqrt(getPointDistance(point, next)) || 1;
    const x = (point[0] - previous[0]) / before + (next[0] - point[0]) / after;
    const y = (point[1] - previous[1]) / before + (next[1] - point[1]) / after;
    const length = Math.hypot(x, y) || 1;
    return [x / length, y / length];
  });
}

/** SVG path data for a cubic spline through the outline. */
export function formatPath(outline: Outline, isOpen = false): string {
  const tangents = listTangents(outline);
  const lastIndex = isOpen ? outline.length - 1 : outline.length;
  let start = getCyclicElement(outline, 0);
  let startTangent = getCyclicElement(tangents, 0);
  let path = `M${formatPoint(start[0], start[1])}`;
  for (let index = 1; index <= lastIndex; index++) {
    const end = getCyclicElement(outline, index);
    const endTangent = getCyclicElement(tangents, index);
    if (start[2] && end[2]) {
      path += 'L';
    } else {
      const handle = getPointDistance(start, end) * HANDLE_LENGTH_RATIO;
      const firstControl = formatPoint(
        start[0] + startTangent[0] * handle,
        start[1] + startTangent[1] * handle,
      );
      const secondControl = formatPoint(
        end[0] - endTangent[0] * handle,
        end[1] - endTangent[1] * handle,
      );
      path += `C${firstControl} ${secondControl} `;
    }
    path += formatPoint(end[0], end[1]);
    start = end;
    startTangent = endTangent;
  }
  return isOpen ? path : `${path}Z`;
}
