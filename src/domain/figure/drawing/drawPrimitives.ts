import { getMaterialColor } from '../artwork/palette';
import type { Arrow, Bar, Disc, Polygon } from '../equipment/equipmentItem';
import { convertToRadians, getAngle } from '../geometry/angles';
import { createFractions, getCyclicElement } from '../geometry/arrays';
import { getConvexHull } from '../geometry/convexHull';
import {
  createEllipse,
  createRoundedStrip,
  roundCorners,
  type Outline,
  type OutlinePoint,
} from '../geometry/outlines';
import {
  addVector,
  convertToVector,
  getPlanarLength,
  ORIGIN,
  subtractVector,
  type Position,
} from '../geometry/vectors';
import type { Skeleton } from '../solver/solveSkeleton';
import { isJointAnchor, resolveAnchor } from '../equipment/anchors';
import { projectVector, type Scene } from './scene';
import {
  createSpanTransform,
  createTransform,
  transformOutline,
  type Shape,
  type Sprite,
} from './sprite';

const STRETCHING_BAR_LENGTH = 80;
const ARROWHEAD: Outline = [
  [6, 0],
  [-4, 5.5],
  [-4, -5.5],
];

function getPaint(
  scene: Scene,
  { material = 'frame', opacity }: Bar | Disc | Polygon,
): Pick<Shape, 'color' | 'opacity'> {
  return { color: getMaterialColor(material, scene.palette), opacity };
}

function projectPoints(
  scene: Scene,
  positions: readonly Position[],
  zOffset = 0,
): Outline {
  return positions.map(position => {
    const point = projectVector(
      scene,
      addVector(convertToVector(position), [0, 0, zOffset]),
    );
    return [point[0], point[1]];
  });
}

export function createCurve(
  points: Outline,
  color: string,
  strokeWidth: number,
): Shape {
  const outline = points.map((point, index): OutlinePoint => [
    point[0],
    point[1],
    index === 0 || index === points.length - 1,
  ]);
  return { outline, color, strokeWidth, isOpen: true };
}

function createWave(length: number, amplitude: number): Outline {
  return createFractions(16).map(fraction => [
    fraction * length,
    amplitude * fraction * Math.sin(convertToRadians(fraction * 720)),
  ]);
}

export function drawBar(
  scene: Scene,
  skeleton: Skeleton,
  bar: Bar,
  oscillation: number,
): Sprite {
  const { from, to, width = 4, waveAmplitude } = bar;
  const start = projectVector(scene, resolveAnchor(skeleton, from).position);
  const end = projectVector(scene, resolveAnchor(skeleton, to).position);
  const length =
    isJointAnchor(from) || isJointAnchor(to)
      ? STRETCHING_BAR_LENGTH
      : getPlanarLength(subtractVector(end, start));
  const paint = getPaint(scene, bar);
  if (waveAmplitude) {
    const sign = oscillation < 0 ? -1 : 1;
    return {
      transform: createSpanTransform(start, end, length, Math.abs(oscillation)),
      variant: sign,
      createShapes: () => [
        createCurve(
          createWave(length, sign * waveAmplitude),
          paint.color,
          width,
        ),
      ],
    };
  }
  const radius = width / 2;
  return {
    // A bar that points at the viewer has no direction in the picture.
    transform:
      length < 0.01
        ? createTransform(start)
        : createSpanTransform(start, end, length),
    createShapes: () => [
      {
        outline: createRoundedStrip(-radius, length + radius, radius),
        ...paint,
      },
    ],
  };
}

export function drawDisc(scene: Scene, skeleton: Skeleton, disc: Disc): Sprite {
  const { position } = resolveAnchor(skeleton, disc.at);
  return {
    transform: createTransform(projectVector(scene, position)),
    createShapes: () => [
      {
        outline: createEllipse(0, 0, disc.radius),
        strokeWidth: disc.rimWidth,
        ...getPaint(scene, disc),
      },
    ],
  };
}

export function drawPolygon(
  scene: Scene,
  skeleton: Skeleton,
  polygon: Polygon,
): Sprite {
  const { at = ORIGIN, points, depth, cornerRadius = 1.5 } = polygon;
  const { position, basis } = resolveAnchor(skeleton, at);
  const up = projectVector(scene, basis.up);
  const isRotating = isJointAnchor(at) && at.isRotating;
  return {
    transform: createTransform(
      projectVector(scene, position),
      isRotating ? getAngle(up[0], up[1]) - 90 : 0,
    ),
    createShapes: () => {
      const corners = depth
        ? getConvexHull([
            ...projectPoints(scene, points, -depth / 2),
            ...projectPoints(scene, points, depth / 2),
          ])
        : projectPoints(scene, points);
      return [
        {
          outline: roundCorners(corners, cornerRadius),
          ...getPaint(scene, polygon),
        },
      ];
    },
  };
}

export function drawArrow(scene: Scene, arrow: Arrow): Sprite {
  return {
    transform: createTransform(ORIGIN),
    createShapes: () => {
      const color = getMaterialColor('accent', scene.palette);
      const points = projectPoints(scene, arrow.points);
      const [tailX, tailY] = getCyclicElement(points, -2);
      const [x, y] = getCyclicElement(points, -1);
      const head = transformOutline(
        roundCorners(ARROWHEAD, 1.2),
        createTransform([x, y, 0], getAngle(x - tailX, y - tailY)),
      );
      return [createCurve(points, color, 2.6), { outline: head, color }];
    },
  };
}
