import { clampNumber } from '../../numbers';
import type { Demonstration } from '../demonstration';
import { addLocalVector, pitchBasis, WORLD_BASIS } from '../geometry/basis';
import { convertToVector, ORIGIN, type Vector } from '../geometry/vectors';
import { LIMBS, type JointName } from '../solver/anatomy';
import { findWorldTarget } from '../solver/keyframes';
import type { Skeleton } from '../solver/solveSkeleton';
import { isJointAnchor } from './anchors';
import type {
  Accessory,
  DrawableItem,
  EquipmentItem,
  Polygon,
} from './equipmentItem';
import { createBlock, expandFurniture } from './furniture';

const GROUND_MARGIN = 20;
const BODY_HALF_WIDTH = 12;
const MAX_GROUNDED_JOINT_HEIGHT = 22;
const MAX_BASE_HEIGHT = 6;
const RECTANGLE_CORNERS = [
  [-0.5, -0.5],
  [0.5, -0.5],
  [0.5, 0.5],
  [-0.5, 0.5],
] as const;

function expandAccessory(item: Accessory): DrawableItem[] {
  switch (item.type) {
    case 'band':
      return [{ ...item, type: 'bar', width: 2.4, material: 'rubber' }];
    case 'cable':
      return [
        { ...item, type: 'bar', width: 1.2, material: 'metal' },
        { type: 'disc', at: item.from, radius: 4.5, material: 'pad' },
        { type: 'disc', at: item.from, radius: 1.6, material: 'metal' },
      ];
  }
}

function expandItem(item: EquipmentItem): DrawableItem[] {
  switch (item.type) {
    case 'rectangle': {
      const basis = pitchBasis(WORLD_BASIS, item.angle ?? 0);
      const points = RECTANGLE_CORNERS.map(([x, y]) =>
        addLocalVector(ORIGIN, basis, [x * item.width, y * item.height, 0]),
      );
      return [{ ...item, type: 'polygon', points }];
    }
    case 'band':
    case 'cable':
      return expandAccessory(item);
    case 'box':
    case 'bench':
    case 'chair':
    case 'inclineBench':
    case 'stairs':
    case 'wall':
    case 'pullUpBar':
    case 'dipBars':
      return expandFurniture(item).flatMap(expandItem);
    default:
      return [item];
  }
}

/** Every joint, except that a raised joint or a free arm may pass the sides of the ground. */
function listGroundedPoints({ pose, joints }: Skeleton): Vector[] {
  const hipZ = joints.hip.position[2];
  const getPoint = (name: JointName, isFreeArm = false): Vector => {
    const [x, y, z] = joints[name].position;
    const canOverhang = isFreeArm || y > MAX_GROUNDED_JOINT_HEIGHT;
    return [
      x,
      y,
      canOverhang
        ? clampNumber(z, hipZ - BODY_HALF_WIDTH, hipZ + BODY_HALF_WIDTH)
        : z,
    ];
  };
  const limbPoints = LIMBS.flatMap(limb =>
    [limb.middleJoint, limb.name].map(name =>
      getPoint(name, limb.isArm && !findWorldTarget(pose, limb)),
    ),
  );
  return [getPoint('hip'), getPoint('head'), ...limbPoints];
}

/** The fixed points at which an item stands on the ground. */
function listBasePoints(item: DrawableItem): Vector[] {
  const anchors = [
    ...(item.type === 'bar' ? [item.from, item.to] : []),
    ...(item.type === 'polygon' && !item.at ? item.points : []),
  ];
  return anchors
    .flatMap(anchor => (isJointAnchor(anchor) ? [] : [convertToVector(anchor)]))
    .filter(point => point[1] <= MAX_BASE_HEIGHT);
}

function createGround(points: readonly Vector[], isMat: boolean): Polygon {
  const xValues = points.map(point => point[0]);
  const zValues = points.map(point => point[2]);
  const block = createBlock({
    minimum: [
      Math.min(...xValues) - GROUND_MARGIN,
      isMat ? -3 : -2.4,
      Math.min(...zValues) - GROUND_MARGIN,
    ],
    maximum: [
      Math.max(...xValues) + GROUND_MARGIN,
      0,
      Math.max(...zValues) + GROUND_MARGIN,
    ],
  });
  return {
    ...block,
    cornerRadius: 4,
    material: isMat ? 'mat' : 'pad',
    opacity: isMat ? 0.36 : 0.3,
  };
}

/** The ground, then the demonstration's equipment, as drawable items. */
export function expandEquipment(
  demonstration: Demonstration,
  skeletons: readonly Skeleton[],
): DrawableItem[] {
  const items = (demonstration.equipment ?? []).flatMap(expandItem);
  if (demonstration.ground === 'none') {
    return items;
  }
  const points = [
    ...skeletons.flatMap(listGroundedPoints),
    ...items.flatMap(listBasePoints),
  ];
  return [createGround(points, demonstration.ground === 'mat'), ...items];
}
