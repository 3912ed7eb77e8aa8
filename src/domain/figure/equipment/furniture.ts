import { addVector, getDirection } from '../geometry/vectors';
import type {
  Bar,
  Furniture,
  Platform,
  Polygon,
  Primitive,
  PullUpBar,
} from './equipmentItem';
import {
  DEFAULT_DEPTH,
  getSolid,
  listPlatforms,
  PAD_THICKNESS,
  type Solid,
} from './solids';

/** Translucent posts of these lengths overlap into one that fades downward. */
const FADING_POST_LENGTHS = [40, 56, 70, 82];
const SIDE_SIGNS = [-1, 1];

export function createBlock({ minimum, maximum }: Solid): Polygon {
  const z = (minimum[2] + maximum[2]) / 2;
  return {
    type: 'polygon',
    points: [
      [minimum[0], minimum[1], z],
      [maximum[0], minimum[1], z],
      [maximum[0], maximum[1], z],
      [minimum[0], maximum[1], z],
    ],
    depth: maximum[2] - minimum[2],
    material: 'pad',
  };
}

function createPost(x: number, height: number, z: number, base = 2): Bar {
  return { type: 'bar', from: [x, base, z], to: [x, height, z], width: 4.5 };
}

function createPullUpPost(
  { x, height, isCropped }: PullUpBar,
  z: number,
): Bar[] {
  const top = height + 6;
  return isCropped
    ? FADING_POST_LENGTHS.map(length => ({
        ...createPost(x, top, z, top - length),
        opacity: 0.4,
      }))
    : [createPost(x, top, z)];
}

function expandPlatform(platform: Platform): Primitive[] {
  const { x, width, height } = platform;
  const solid = getSolid(platform);
  const { minimum, maximum } = solid;
  if (platform.type === 'box') {
    return [
      { ...createBlock(solid), material: 'frame' },
      createBlock({ minimum: [x, height - 4, minimum[2]], maximum }),
    ];
  }
  const legs = [x + 6, x + width - 6].flatMap(legX =>
    [minimum[2] + 4, maximum[2] - 4].map(z => createPost(legX, height - 5, z)),
  );
  return [...legs, { ...createBlock(solid), cornerRadius: 3 }];
}

function createBackrest(x: number, height: number, angle: number): Primitive[] {
  const direction = getDirection(180 - angle);
  const hinge = addVector(
    [x, height, 0],
    getDirection(270 - angle),
    PAD_THICKNESS / 2,
  );
  const center = addVector(hinge, direction, 40);
  return [
    createPost(center[0], center[1], 0),
    {
      type: 'rectangle',
      at: center,
      width: 84,
      height: PAD_THICKNESS,
      angle: -angle,
      depth: DEFAULT_DEPTH.bench,
      cornerRadius: 3,
      material: 'pad',
    },
  ];
}

function expandFrame(item: Furniture): Primitive[] {
  const { x } = item;
  switch (item.type) {
    case 'chair':
      return [
        ...SIDE_SIGNS.map(sign => createPost(x - 1, 84, sign * 18, 41)),
        createBlock({ minimum: [x - 3, 62, -22], maximum: [x, 90, 22] }),
      ];
    case 'inclineBench':
      return createBackrest(x, item.height, item.angle);
    case 'wall': {
      const farX = x + (x < 0 ? -7 : 7);
      return [
        createBlock({
          minimum: [Math.min(x, farX), 0, 0],
          maximum: [Math.max(x, farX), item.height ?? 190, 0],
        }),
      ];
    }
    case 'pullUpBar':
      return [
        ...SIDE_SIGNS.flatMap(sign => createPullUpPost(item, sign * 62)),
        {
          type: 'bar',
          from: [x, item.height, -66],
          to: [x, item.height, 66],
          material: 'metal',
          layer: item.layer,
          isGripped: true,
        },
      ];
    case 'dipBars':
      return SIDE_SIGNS.flatMap<Primitive>(sign => [
        createPost(x - 36, item.height, sign * 25),
        createPost(x + 36, item.height, sign * 25),
        {
          type: 'bar',
          from: [x - 44, item.height, sign * 25],
          to: [x + 44, item.height, sign * 25],
          material: 'metal',
          layer: sign > 0 ? 'rightForearm' : 'back',
        },
      ]);
    default:
      return [];
  }
}

export function expandFurniture(item: Furniture): Primitive[] {
  return [...expandFrame(item), ...listPlatforms(item).flatMap(expandPlatform)];
}
