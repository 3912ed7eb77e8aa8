import type { TorsoRow } from '../artwork/bodyStyles';
import { shadeSkin } from '../artwork/colorMixing';
import { convertToRadians, getAngle, getArcsine } from '../geometry/angles';
import { getCyclicElement } from '../geometry/arrays';
import { addVector } from '../geometry/vectors';
import { NECK_LENGTH, SPINE_FRACTIONS, SPINE_LENGTH } from '../solver/anatomy';
import type { Bone, Trunk } from '../solver/solveTrunk';
import { createBoneOutline, getRadius, type Section } from './boneOutlines';
import { projectVector, type Scene } from './scene';
import {
  createSpanTransform,
  getCrossComponent,
  type Sprite,
  type Transform,
} from './sprite';
import { createTorsoSilhouette } from './torsoSilhouette';

interface Segment {
  rows: readonly TorsoRow[];
  startFraction: number;
  endFraction: number;
  color: string;
  span: Transform;
  /** The component of the body's front along the sprite's y axis. */
  facing: number;
}

/** A flat segment has one picture per step of rotation, and is scaled to the widths between. */
const AZIMUTH_STEP = 30;
/** Overlaps the next segment, so that a bend opens no gap. */
const CAP_LENGTH = 7;
/** Degrees out of the picture plane. */
const MAX_FLAT_TILT = 23;
/** A foreshortened segment has one picture per step of tilt and of azimuth. */
const SILHOUETTE_STEP = 15;

function getSection(row: TorsoRow, facing: number, start: number): Section {
  const side = row[3] * Math.sqrt(Math.max(0, 1 - facing ** 2));
  const front = Math.hypot(row[1] * facing, side);
  const back = Math.hypot(row[2] * facing, side);
  return {
    x: (row[0] - start) * SPINE_LENGTH,
    upper: facing > 0 ? front : back,
    lower: facing > 0 ? back : front,
  };
}

function getSegmentRows(scene: Scene, index: number): readonly TorsoRow[] {
  const { pelvisRows, topRows } = scene.appearance.body;
  const start = index > 1 ? getCyclicElement(SPINE_FRACTIONS, index) : 0;
  const end = getCyclicElement(SPINE_FRACTIONS, index + 1);
  return index === 0
    ? pelvisRows
    : topRows.filter(row => row[0] >= start && (row[0] <= end || end === 1));
}

/** Its outline follows the body's curves, which a convex silhouette cannot. */
function drawFlatSegment(
  { rows, startFraction, endFraction, color, span, facing }: Segment,
  hasStartCap: boolean,
): Sprite {
  const variant = Math.round(getArcsine(facing) / AZIMUTH_STEP);
  const drawnFacing = Math.sin(convertToRadians(variant * AZIMUTH_STEP));
  const endRow =
    rows.find(row => row[0] === endFraction) ?? getCyclicElement(rows, -1);
  const getEndRadius = (rowFacing: number): number =>
    getRadius(getSection(endRow, rowFacing, 0));
  return {
    transform: {
      ...span,
      scaleY: getEndRadius(facing) / getEndRadius(drawnFacing),
    },
    variant,
    createShapes: () => [
      {
        outline: createBoneOutline(
          rows.map(row => getSection(row, drawnFacing, startFraction)),
          hasStartCap ? CAP_LENGTH : 0,
          endFraction < 1 ? CAP_LENGTH : 0,
        ),
        color,
      },
    ],
  };
}

function drawForeshortenedSegment(
  { rows, startFraction, color, span, facing }: Segment,
  tilt: number,
  forwardDepth: number,
): Sprite {
  const roundAngle = (angle: number): number =>
    Math.round(angle / SILHOUETTE_STEP) * SILHOUETTE_STEP;
  const drawnTilt = roundAngle(tilt);
  const drawnAzimuth = roundAngle(
    getAngle(facing * Math.cos(convertToRadians(tilt)), forwardDepth),
  );
  return {
    transform: { ...span, scaleX: 1 },
    variant: `${drawnTilt} ${drawnAzimuth}`,
    createShapes: () => [
      {
        outline: createTorsoSilhouette(
          rows,
          startFraction,
          drawnTilt,
          drawnAzimuth,
        ),
        color,
      },
    ],
  };
}

function drawSegment(scene: Scene, bone: Bone, index: number): Sprite {
  const startFraction = getCyclicElement(SPINE_FRACTIONS, index);
  const endFraction = getCyclicElement(SPINE_FRACTIONS, index + 1);
  const span = createSpanTransform(
    projectVector(scene, bone.start),
    projectVector(scene, bone.end),
    (endFraction - startFraction) * SPINE_LENGTH,
  );
  const forward = projectVector(scene, bone.basis.forward);
  const segment: Segment = {
    rows: getSegmentRows(scene, index),
    startFraction,
    endFraction,
    color: index === 0 ? scene.palette.bottom : scene.palette.top,
    span,
    facing: getCrossComponent(forward, span.angle),
  };
  const tilt = getArcsine(projectVector(scene, bone.basis.up)[2]);
  return Math.abs(tilt) < MAX_FLAT_TILT
    ? drawFlatSegment(segment, index > 1)
    : drawForeshortenedSegment(segment, tilt, forward[2]);
}

function drawNeck(scene: Scene, neck: Bone): Sprite {
  const radius = scene.appearance.body.neckRadius;
  return {
    transform: createSpanTransform(
      projectVector(scene, neck.start),
      projectVector(scene, neck.end),
      NECK_LENGTH,
    ),
    createShapes: () => [
      {
        outline: createBoneOutline([
          { x: 2, upper: radius + 0.9, lower: radius + 0.9 },
          { x: 5.5, upper: radius, lower: radius },
          { x: NECK_LENGTH + 2, upper: radius, lower: radius },
        ]),
        color: shadeSkin(scene.palette.skin),
      },
    ],
  };
}

export function drawTorso(scene: Scene, trunk: Trunk): Sprite[] {
  const segments = trunk.spine.map((bone, index) => {
    const lift = index === trunk.spine.length - 1 ? trunk.shrug * 0.6 : 0;
    const end = addVector(bone.end, bone.basis.up, lift);
    return drawSegment(scene, { ...bone, end }, index);
  });
  if (scene.isTorsoReceding) {
    segments.reverse();
  }
  const neck = drawNeck(scene, trunk.neck);
  // From the front, the round base of the neck forms the neckline.
  return scene.isFacingViewer ? [...segments, neck] : [neck, ...segments];
}
