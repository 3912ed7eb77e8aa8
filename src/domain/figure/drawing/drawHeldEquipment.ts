import { lightenColor } from '../artwork/colorMixing';
import { getMaterialColor } from '../artwork/palette';
import type { Barbell, Dumbbells } from '../equipment/equipmentItem';
import { getAngle } from '../geometry/angles';
import { WORLD_BASIS } from '../geometry/basis';
import { createEllipse, createRoundedStrip } from '../geometry/outlines';
import { addVector, getPlanarLength, type Vector } from '../geometry/vectors';
import type { Joint } from '../solver/anatomy';
import type { Skeleton } from '../solver/solveSkeleton';
import { resolveAnchor } from '../equipment/anchors';
import { projectVector, type Scene } from './scene';
import { createTransform, type Sprite } from './sprite';

interface WeightSize {
  halfLength: number;
  /** Distance from the middle of the handle to the middle of a plate. */
  plateOffset: number;
  plateRadius: number;
}

interface WeightSprites {
  farPlate: Sprite[];
  handle: Sprite;
  nearPlate: Sprite[];
}

const DUMBBELL_SIZE = { halfLength: 15.5, plateOffset: 10, plateRadius: 7.5 };
const PLATE_HALF_THICKNESS = 3.4;
const WORLD_AXES = { x: WORLD_BASIS.forward, z: WORLD_BASIS.right };

/** A cylinder: its rear face, its side and its front face. `axis` is projected and points at the viewer. */
function drawPlate(
  scene: Scene,
  center: Vector,
  axis: Vector,
  radius: number,
  isTranslucent: boolean,
): Sprite[] {
  const angle = getAngle(axis[0], axis[1]);
  const color = getMaterialColor('pad', scene.palette);
  const hub = {
    outline: createEllipse(0, 0, 2.4),
    color: getMaterialColor(isTranslucent ? 'metal' : 'frame', scene.palette),
    isDetail: true,
  };
  const drawFace = (offset: number): Omit<Sprite, 'createShapes'> => ({
    transform: createTransform(addVector(center, axis, offset), angle, axis[2]),
    isHidden: axis[2] < 0.1,
  });
  if (isTranslucent) {
    return [
      {
        ...drawFace(0),
        createShapes: () => [
          { outline: createEllipse(0, 0, radius), color, opacity: 0.22 },
          hub,
        ],
      },
    ];
  }
  return [
    {
      ...drawFace(-PLATE_HALF_THICKNESS),
      createShapes: () => [{ outline: createEllipse(0, 0, radius), color }],
    },
    {
      transform: createTransform(center, angle, getPlanarLength(axis)),
      isHidden: axis[2] > 0.98,
      createShapes: () => [
        {
          outline: createRoundedStrip(
            -PLATE_HALF_THICKNESS,
            PLATE_HALF_THICKNESS,
            radius,
            1.8,
          ),
          color,
        },
      ],
    },
    {
      ...drawFace(PLATE_HALF_THICKNESS),
      createShapes: () => [
        { outline: createEllipse(0, 0, radius), color },
        {
          outline: createEllipse(0, 0, radius * 0.8),
          color: lightenColor(color, 0.2),
          isDetail: radius <= DUMBBELL_SIZE.plateRadius,
        },
        hub,
      ],
    },
  ];
}

function drawWeight(
  scene: Scene,
  position: Vector,
  worldAxis: Vector,
  { halfLength, plateOffset, plateRadius }: WeightSize,
): WeightSprites {
  const center = projectVector(scene, position);
  const [x, y, depth] = projectVector(scene, worldAxis);
  const axis: Vector = depth < -0.001 ? [-x, -y, -depth] : [x, y, depth];
  // End-on, a barbell's near plate would hide the figure.
  const hidesFigure = plateRadius > DUMBBELL_SIZE.plateRadius && axis[2] > 0.8;
  const drawPlateAt = (offset: number, isTranslucent: boolean): Sprite[] =>
    drawPlate(
      scene,
      addVector(center, axis, offset),
      axis,
      plateRadius,
      isTranslucent,
    );
  const drawShaft = (start: number, end: number): Sprite => ({
    transform: createTransform(center, getAngle(x, y), Math.hypot(x, y)),
    createShapes: () => [
      {
        outline: createRoundedStrip(start, end, 1.6),
        color: getMaterialColor('metal', scene.palette),
      },
    ],
  });
  return {
    farPlate: [
      drawShaft(-halfLength, -plateOffset),
      ...drawPlateAt(-plateOffset, false),
    ],
    handle: drawShaft(PLATE_HALF_THICKNESS - plateOffset, halfLength),
    nearPlate: drawPlateAt(plateOffset, hidesFigure),
  };
}

export function drawBarbell(
  scene: Scene,
  skeleton: Skeleton,
  { plateRadius = 22.5 }: Barbell,
): WeightSprites {
  const { position } = resolveAnchor(skeleton, { joint: 'hands' });
  return drawWeight(scene, position, WORLD_AXES.z, {
    halfLength: 62,
    plateOffset: 50,
    plateRadius,
  });
}

export function drawDumbbell(
  scene: Scene,
  grip: Joint,
  { axis = 'z' }: Dumbbells,
): WeightSprites {
  const direction = axis === 'neutral' ? grip.basis.up : WORLD_AXES[axis];
  return drawWeight(scene, grip.position, direction, DUMBBELL_SIZE);
}

/** It continues the line of the forearms. */
export function drawKettlebell(scene: Scene, skeleton: Skeleton): Sprite {
  const { rightHand, leftHand } = skeleton.joints;
  const { position } = resolveAnchor(skeleton, { joint: 'hands' });
  const [x, y] = projectVector(
    scene,
    addVector(rightHand.basis.forward, leftHand.basis.forward),
  );
  return {
    transform: createTransform(projectVector(scene, position), getAngle(x, y)),
    createShapes: () => [
      {
        outline: createEllipse(7, 0, 7),
        color: getMaterialColor('metal', scene.palette),
        strokeWidth: 2.8,
      },
      {
        outline: createEllipse(18, 0, 10.5),
        color: getMaterialColor('pad', scene.palette),
      },
    ],
  };
}
