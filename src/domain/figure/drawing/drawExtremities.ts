import { clampNumber } from '../../numbers';
import {
  BARE_FOOT,
  FIST,
  OPEN_HAND,
  SHOE,
  type PaintedOutlines,
} from '../artwork/extremityOutlines';
import { getClearance } from '../equipment/clearance';
import { getAngle, getArcsine } from '../geometry/angles';
import { addLocalVector, pitchBasis } from '../geometry/basis';
import { getPlanarLength, ORIGIN, type Vector } from '../geometry/vectors';
import { CONTACT_RADIUS, type Joint, type Limb } from '../solver/anatomy';
import { isFist } from '../solver/keyframes';
import type { Skeleton } from '../solver/solveSkeleton';
import { projectVector, type Scene } from './scene';
import {
  createTransform,
  getCrossComponent,
  mirrorShapes,
  type Shape,
  type Sprite,
} from './sprite';

const MIN_FORESHORTENING = 0.5;
/** A foot is drawn in profile when its sideways axis points this much at the viewer. */
const FOOT_PROFILE_THRESHOLD = 0.45;
const FRONT_FOOT_HEIGHT = 8;
const ANKLE_TO_TOES: Vector = [15, -8, 0];
const TOE_LENGTH = 5;
/** Past this pitch the toes lie pointed instead of tucked under. */
const MIN_TUCKED_PITCH = -115;

function paintOutlines(
  scene: Scene,
  limb: Limb,
  outlines: PaintedOutlines,
): Shape[] {
  const palette = scene.sidePalettes[limb.side];
  return outlines.map(([colorName, outline]) => ({
    outline,
    color: palette[colorName],
    isDetail: colorName === 'sole' || colorName === 'top',
  }));
}

/** Draws artwork whose x axis is the joint's `forward` and whose y axis is its `up`. */
function drawProfile(
  scene: Scene,
  limb: Limb,
  joint: Joint,
  outlines: PaintedOutlines,
  { scale = 1, minimumLength = MIN_FORESHORTENING } = {},
): Sprite {
  const forward = projectVector(scene, joint.basis.forward);
  const angle = getAngle(forward[0], forward[1]);
  const up = getCrossComponent(projectVector(scene, joint.basis.up), angle);
  // Seen edge-on, `up` is ambiguous, and mirrored sides look natural.
  const sign = Math.abs(up) > 0.2 ? Math.sign(up) : limb.sideSign;
  return {
    transform: createTransform(
      projectVector(scene, joint.position),
      angle,
      Math.max(getPlanarLength(forward), minimumLength) * scale,
      scale,
    ),
    variant: sign,
    createShapes: () =>
      mirrorShapes(paintOutlines(scene, limb, outlines), 1, sign),
  };
}

export function drawHand(scene: Scene, skeleton: Skeleton, arm: Limb): Sprite {
  const wrist = skeleton.joints[arm.endJoint];
  const scale = scene.appearance.body.extremityScale;
  return isFist(skeleton.pose, arm)
    ? drawProfile(scene, arm, skeleton.joints[arm.name], FIST, {
        scale,
        minimumLength: 0.8,
      })
    : drawProfile(scene, arm, wrist, OPEN_HAND, { scale });
}

/** The toes extend just enough to stay above the surface under the ball of the foot. */
function bendToes(scene: Scene, ball: Joint): Joint {
  const pitch = getAngle(ball.basis.up[1], ball.basis.forward[1]);
  const gap = getClearance(scene.solids, ball.position) - CONTACT_RADIUS;
  if (gap >= TOE_LENGTH || pitch < MIN_TUCKED_PITCH) {
    return ball;
  }
  const lowestPitch = -getArcsine(clampNumber(gap / TOE_LENGTH, 0, 1));
  const extension = Math.max(0, lowestPitch - pitch);
  const uprightness = 1 - ball.basis.right[1] ** 2;
  return { ...ball, basis: pitchBasis(ball.basis, extension * uprightness) };
}

export function drawFoot(
  scene: Scene,
  skeleton: Skeleton,
  leg: Limb,
): Sprite[] {
  const footwear = scene.appearance.isBarefoot ? BARE_FOOT : SHOE;
  const ankle = skeleton.joints[leg.endJoint];
  const toes = bendToes(scene, skeleton.joints[leg.name]);
  const right = projectVector(scene, ankle.basis.right);
  const isProfile = Math.abs(right[2]) > FOOT_PROFILE_THRESHOLD;

  const widthAngle = getAngle(right[0], right[1]);
  const toeExtent = getCrossComponent(
    projectVector(scene, addLocalVector(ORIGIN, ankle.basis, ANKLE_TO_TOES)),
    widthAngle,
  );
  return [
    { ...drawProfile(scene, leg, toes, footwear.toe), isHidden: !isProfile },
    { ...drawProfile(scene, leg, ankle, footwear.side), isHidden: !isProfile },
    {
      transform: createTransform(
        projectVector(scene, ankle.position),
        toeExtent > 0 ? widthAngle + 180 : widthAngle,
        1,
        Math.max(1, Math.abs(toeExtent) / FRONT_FOOT_HEIGHT),
      ),
      isHidden: isProfile,
      createShapes: () => paintOutlines(scene, leg, footwear.front),
    },
  ];
}
