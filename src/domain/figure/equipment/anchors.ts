import type { Anchor, JointAnchor } from './equipmentItem';
import { addLocalVector, WORLD_BASIS } from '../geometry/basis';
import {
  convertToVector,
  interpolateVector,
  ORIGIN,
} from '../geometry/vectors';
import type { Joint } from '../solver/anatomy';
import type { Skeleton } from '../solver/solveSkeleton';

export function isJointAnchor(anchor: Anchor): anchor is JointAnchor {
  return 'joint' in anchor;
}

export function resolveAnchor({ joints }: Skeleton, anchor: Anchor): Joint {
  if (!isJointAnchor(anchor)) {
    return { position: convertToVector(anchor), basis: WORLD_BASIS };
  }
  const { rightHand, leftHand } = joints;
  const joint =
    anchor.joint === 'hands'
      ? {
          ...rightHand,
          position: interpolateVector(
            rightHand.position,
            leftHand.position,
            0.5,
          ),
        }
      : joints[anchor.joint];
  const basis = anchor.isRotating ? joint.basis : WORLD_BASIS;
  const offset = convertToVector(anchor.offset ?? ORIGIN);
  return { position: addLocalVector(joint.position, basis, offset), basis };
}
