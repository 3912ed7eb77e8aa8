import { getMean } from '../../numbers';
import type { Appearance } from '../artwork/appearance';
import { createPalette, type Palette } from '../artwork/palette';
import type { CameraAngles, Demonstration } from '../demonstration';
import type { DrawableItem } from '../equipment/equipmentItem';
import { expandEquipment } from '../equipment/expandEquipment';
import { listSolids, type Solid } from '../equipment/solids';
import {
  convertToLocalVector,
  rollBasis,
  WORLD_BASIS,
  yawBasis,
  type Basis,
} from '../geometry/basis';
import { getDotProduct, type Vector } from '../geometry/vectors';
import type { BodyPart, Limb } from '../solver/anatomy';
import { mirrorName } from '../solver/keyframes';
import type { Skeleton } from '../solver/solveSkeleton';
import { overridePartOrder, PROFILE_THRESHOLD, sortParts } from './partOrder';

/** Everything about a picture that stays the same in all of its frames. */
export interface Scene {
  /** `forward` is the picture's x axis, `up` its y axis, and `right` points at the viewer. */
  camera: Basis;
  appearance: Appearance;
  palette: Palette;
  sidePalettes: Record<Limb['side'], Palette>;
  /** 1 or -1 when the figure shows its right or left side, and 0 otherwise. */
  profileSign: number;
  isFacingViewer: boolean;
  /** The pelvis is nearer than the chest, and covers it. */
  isTorsoReceding: boolean;
  /** From back to front. */
  partOrder: BodyPart[];
  /** Replaces `partOrder` in the second half of the loop. It differs only with `isAlternating`. */
  secondHalfPartOrder: BodyPart[];
  equipment: DrawableItem[];
  solids: Solid[];
}

/** The side view is slightly oblique, so that far limbs show behind near ones. */
const NAMED_VIEWS = {
  side: { yaw: 6 },
  front: { yaw: 90 },
  back: { yaw: -90 },
  top: { yaw: 0, pitch: 90 },
} satisfies Record<string, CameraAngles>;
const FAR_SIDE_SHADOW = 0.25;

function createCamera({ view = 'side' }: Demonstration): Basis {
  const { yaw, pitch = 0 }: CameraAngles =
    typeof view === 'string' ? NAMED_VIEWS[view] : view;
  return rollBasis(yawBasis(WORLD_BASIS, -yaw), -pitch);
}

/** The picture's x and y, and the distance toward the viewer. */
export function projectVector(scene: Scene, vector: Vector): Vector {
  return convertToLocalVector(scene.camera, vector);
}

/** `skeletons` are the poses that the ground and the drawing order must suit. */
export function createScene(
  demonstration: Demonstration,
  appearance: Appearance,
  skeletons: readonly Skeleton[],
): Scene {
  const { backParts = [], frontParts = [] } = demonstration;
  const { complexion, topColor } = appearance;
  const camera = createCamera(demonstration);
  const getMeanDepth = (getVector: (skeleton: Skeleton) => Vector): number =>
    getMean(
      skeletons.map(skeleton =>
        getDotProduct(getVector(skeleton), camera.right),
      ),
    );

  const rightDepth = getMeanDepth(({ trunk }) => trunk.chest.basis.right);
  const profileSign =
    Math.abs(rightDepth) > PROFILE_THRESHOLD ? Math.sign(rightDepth) : 0;
  const palette = createPalette(complexion, topColor, 0);
  const farPalette = createPalette(
    complexion,
    topColor,
    FAR_SIDE_SHADOW * rightDepth ** 2,
  );
  const sortedParts = sortParts(
    joint => getMeanDepth(({ joints }) => joints[joint].position),
    Math.abs(rightDepth),
  );
  const partOrder = overridePartOrder(sortedParts, backParts, frontParts);

  return {
    camera,
    appearance: {
      ...appearance,
      isBarefoot: demonstration.isBarefoot ?? appearance.isBarefoot,
    },
    palette,
    sidePalettes: {
      right: profileSign < 0 ? farPalette : palette,
      left: profileSign > 0 ? farPalette : palette,
    },
    profileSign,
    isFacingViewer:
      getMeanDepth(({ trunk }) => trunk.chest.basis.forward) > 0.5,
    isTorsoReceding: getMeanDepth(({ trunk }) => trunk.hip.basis.up) < -0.4,
    partOrder,
    secondHalfPartOrder: demonstration.isAlternating
      ? overridePartOrder(
          sortedParts,
          backParts.map(mirrorName),
          frontParts.map(mirrorName),
        )
      : partOrder,
    equipment: expandEquipment(demonstration, skeletons),
    solids: listSolids(demonstration.equipment),
  };
}
