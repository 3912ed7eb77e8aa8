import type { LimbRow, LimbStyle } from '../artwork/bodyStyles';
import { darkenColor, shadeSkin } from '../artwork/colorMixing';
import { getCyclicElement } from '../geometry/arrays';
import { createEllipse } from '../geometry/outlines';
import type { Vector } from '../geometry/vectors';
import {
  createBoneOutline,
  createEdgeShadeOutline,
  getLimbSections,
  getRadius,
} from './boneOutlines';
import { projectVector, type Scene } from './scene';
import {
  createSpanTransform,
  createTransform,
  type Shape,
  type Sprite,
} from './sprite';

interface StyledBone {
  start: Vector;
  end: Vector;
  length: number;
  style: LimbStyle;
  skinColor: string;
  garmentColor: string;
}

/** Foreshortening flattens a bone's round ends, so discs restore them below this scale. */
const JOINT_DISC_SCALE = 0.9;
const GARMENT_SHADE = 0.16;

function createLayerShapes(
  { profileSign }: Scene,
  bone: StyledBone,
  rows: readonly LimbRow[],
  color: string,
): Shape[] {
  const sections = getLimbSections(rows, bone.length, profileSign);
  const endCapLength = rows === bone.style.garmentRows ? 0 : Infinity;
  const shade =
    color === bone.skinColor
      ? shadeSkin(color)
      : darkenColor(color, GARMENT_SHADE);
  // Shaded edges keep overlapping limbs of one colour apart.
  const edgeShades = [1, -1].map(edgeSign => ({
    outline: createEdgeShadeOutline(
      sections,
      edgeSign,
      edgeSign === -profileSign ? 0.3 : 0,
    ),
    color: shade,
    isDetail: true,
  }));
  return [
    { outline: createBoneOutline(sections, Infinity, endCapLength), color },
    ...edgeShades,
  ];
}

export function drawBone(scene: Scene, bone: StyledBone): Sprite[] {
  const { rows, garmentRows, isCovered } = bone.style;
  const start = projectVector(scene, bone.start);
  const end = projectVector(scene, bone.end);
  const transform = createSpanTransform(start, end, bone.length);
  const color = isCovered ? bone.garmentColor : bone.skinColor;

  const drawJoint = (
    position: Vector,
    row: LimbRow,
    jointColor: string,
  ): Sprite => ({
    transform: createTransform(position),
    isHidden: transform.scaleX > JOINT_DISC_SCALE,
    createShapes: () =>
      getLimbSections([row], 0, scene.profileSign).map(section => ({
        outline: createEllipse(0, 0, getRadius(section)),
        color: jointColor,
      })),
  });

  return [
    drawJoint(
      start,
      getCyclicElement(garmentRows ?? rows, 0),
      garmentRows ? bone.garmentColor : color,
    ),
    {
      transform,
      createShapes: () => [
        ...createLayerShapes(scene, bone, rows, color),
        ...(garmentRows
          ? createLayerShapes(scene, bone, garmentRows, bone.garmentColor)
          : []),
      ],
    },
    drawJoint(end, getCyclicElement(rows, -1), color),
  ];
}
