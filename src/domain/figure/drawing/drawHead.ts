import { shadeSkin } from '../artwork/colorMixing';
import { FACES, type HeadView } from '../artwork/headOutlines';
import { EYE_COLOR } from '../artwork/palette';
import { getAngle } from '../geometry/angles';
import { createEllipse, type Outline } from '../geometry/outlines';
import type { Joint } from '../solver/anatomy';
import { projectVector, type Scene } from './scene';
import {
  createTransform,
  getCrossComponent,
  mirrorShapes,
  type Shape,
  type Sprite,
} from './sprite';

/** Each view applies until the face turns this far from the viewer. Beyond is the back. */
const HEAD_VIEWS: readonly { view: HeadView; maximumTurn: number }[] = [
  { view: 'front', maximumTurn: 20 },
  { view: 'threeQuarter', maximumTurn: 58 },
  { view: 'profile', maximumTurn: 135 },
];

function paintOutline(color: string, outline?: Outline): Shape[] {
  return outline ? [{ outline, color }] : [];
}

function createHeadShapes(scene: Scene, view: HeadView): Shape[] {
  const { skin, hair } = scene.palette;
  const { outline, eyeXs, earXs, nose, mouth } = FACES[view];
  const { cap, back } = scene.appearance.hair[view];
  const shadedSkin = shadeSkin(skin);
  const features = [
    ...paintOutline(shadedSkin, nose),
    ...paintOutline(shadeSkin(shadeSkin(shadedSkin)), mouth),
    ...eyeXs.map(x => ({
      outline: createEllipse(x, 0.6, 0.8, 0.95),
      color: EYE_COLOR,
    })),
    ...(scene.appearance.hasVisibleEars ? earXs : []).map(x => ({
      outline: createEllipse(x, -1.3, view === 'front' ? 1.2 : 1.7, 2.2),
      color: shadedSkin,
    })),
  ];
  return [
    ...paintOutline(hair, back),
    { outline, color: skin },
    { outline: cap, color: hair },
    ...features.map(shape => ({ ...shape, isDetail: true })),
  ];
}

function createBackOfHeadShapes(scene: Scene): Shape[] {
  return [
    ...createHeadShapes(scene, 'front'),
    { outline: createEllipse(0, 1.4, 8.5, 10.4), color: scene.palette.hair },
  ];
}

export function drawHead(scene: Scene, head: Joint): Sprite {
  const up = projectVector(scene, head.basis.up);
  const forward = projectVector(scene, head.basis.forward);
  const upAngle = getAngle(up[0], up[1]);
  const turn = getAngle(forward[2], -getCrossComponent(forward, upAngle));
  const viewIndex = HEAD_VIEWS.findIndex(
    ({ maximumTurn }) => Math.abs(turn) <= maximumTurn,
  );
  const view = HEAD_VIEWS[viewIndex]?.view;
  const sign = viewIndex > 0 && turn < 0 ? -1 : 1;
  return {
    transform: createTransform(
      projectVector(scene, head.position),
      upAngle - 90,
    ),
    variant: sign * (viewIndex + 1),
    createShapes: () =>
      view
        ? mirrorShapes(createHeadShapes(scene, view), sign, 1)
        : createBackOfHeadShapes(scene),
  };
}
