// Lengths are in the viewBox units of assets/artwork/barbell-bar.svg and
// describe the right sleeve. The left sleeve is its mirror image.

export const BARBELL_WIDTH = 320;
export const BARBELL_HEIGHT = 96;

const FIRST_PLATE_X = 238;
/** The part of the sleeve that plates may occupy; the rest holds the collar. */
const LOADABLE_LENGTH = 66;
const MAX_PLATE_WIDTH = 12;

const MAX_PLATE_HEIGHT = 87;
const MIN_PLATE_HEIGHT = 60;
const MAX_HEIGHT_STEP = 5;

/** Above this, plates are too thin to count singly, so heights step in groups. */
const MAX_UNGROUPED_SET_COUNT = 10;
const GROUP_SIZE = 5;
const GROUP_HEIGHT_STEP = 9;

const COLLAR_BOUNDS = { y: 35, width: 7, height: 23 };

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PlatePosition {
  plate: Bounds;
  /** The collar's bounds while this plate is the outermost. */
  collar: Bounds;
}

function calculatePlateHeight(plateIndex: number, setCount: number): number {
  if (setCount > MAX_UNGROUPED_SET_COUNT) {
    const groupIndex = Math.floor(plateIndex / GROUP_SIZE);
    return MAX_PLATE_HEIGHT - groupIndex * GROUP_HEIGHT_STEP;
  }
  const heightStep = Math.min(
    MAX_HEIGHT_STEP,
    (MAX_PLATE_HEIGHT - MIN_PLATE_HEIGHT) / setCount,
  );
  return MAX_PLATE_HEIGHT - plateIndex * heightStep;
}

/** Returns one position per set, innermost first, for a `setCount` from 1 to 20. */
export function calculatePlatePositions(setCount: number): PlatePosition[] {
  const width = Math.min(MAX_PLATE_WIDTH, LOADABLE_LENGTH / setCount);

  return Array.from({ length: setCount }, (_, plateIndex) => {
    const x = FIRST_PLATE_X + plateIndex * width;
    const height = calculatePlateHeight(plateIndex, setCount);
    return {
      plate: { x, y: (BARBELL_HEIGHT - height) / 2, width, height },
      collar: { ...COLLAR_BOUNDS, x: x + width },
    };
  });
}
