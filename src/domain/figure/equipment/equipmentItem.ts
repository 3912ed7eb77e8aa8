import type { Position } from '../geometry/vectors';
import type { BodyPart, JointName } from '../solver/anatomy';

/** A fixed position, or one that follows a joint. */
export type Anchor = Position | JointAnchor;

export interface JointAnchor {
  /** `'hands'` is midway between the hands. */
  joint: JointName | 'hands';
  offset?: Position;
  /** The offset and the shape rotate with the joint, instead of keeping the world axes. */
  isRotating?: boolean;
}

/** A body part means directly behind that part. */
export type Layer = 'back' | 'front' | BodyPart;

export type Material =
  'frame' | 'pad' | 'metal' | 'accent' | 'mat' | 'rubber' | 'water';

interface PrimitiveStyle {
  material?: Material;
  layer?: Layer;
  opacity?: number;
}

/** A line that stretches when its ends move. */
export interface Bar extends PrimitiveStyle {
  type: 'bar';
  from: Anchor;
  to: Anchor;
  width?: number;
  /** Draws a wave of this amplitude, which inverts once per half loop. */
  waveAmplitude?: number;
  /** The far hand covers the bar, whatever the layer of its arm. */
  isGripped?: boolean;
}

export interface Disc extends PrimitiveStyle {
  type: 'disc';
  at: Anchor;
  radius: number;
  /** Draws only the rim. */
  rimWidth?: number;
}

export interface Polygon extends PrimitiveStyle {
  type: 'polygon';
  /** The origin of `points`. Defaults to the world origin. */
  at?: Anchor;
  points: readonly Position[];
  /** Extrudes a convex polygon along z. */
  depth?: number;
  cornerRadius?: number;
}

interface Rectangle extends Omit<Polygon, 'type' | 'points'> {
  type: 'rectangle';
  /** The centre. */
  at: Anchor;
  width: number;
  height: number;
  angle?: number;
}

/** A curve through `points`, with its head at the last. */
export interface Arrow {
  type: 'arrow';
  points: readonly Position[];
}

/** Seen from the front. It is overhead at the start of the loop. */
interface JumpRope {
  type: 'jumpRope';
}

export interface Barbell {
  type: 'barbell';
  plateRadius?: number;
  layer?: Layer;
}

/** One in each fist. */
export interface Dumbbells {
  type: 'dumbbells';

  /** The handle's direction: a world axis, or `'neutral'` for a hammer grip. Defaults to z. */
  axis?: 'x' | 'z' | 'neutral';
}

interface Kettlebell {
  type: 'kettlebell';
}

/** `x` is the edge with the lowest x, and `z` the middle of its depth. */
export interface Platform {
  type: 'box' | 'bench';
  x: number;
  width: number;
  height: number;
  depth?: number;
  z?: number;
}

export interface PullUpBar {
  type: 'pullUpBar';
  x: number;
  height: number;
  /** The posts fade out above the floor, so that the viewport fits the figure. */
  isCropped?: boolean;
  layer?: Layer;
}

export type Furniture =
  | Platform
  /** The seat is 42 wide and 45 high, with its back at `x`. */
  | { type: 'chair'; x: number }
  /** The seat starts at `x`, and the backrest rises from there toward -x. */
  | { type: 'inclineBench'; x: number; height: number; angle: number }
  | { type: 'stairs'; x: number; stepCount: number; rise: number; run: number }
  /** `x` is its face. It lies beyond `x` as seen from the origin. */
  | { type: 'wall'; x: number; height?: number }
  | PullUpBar
  | { type: 'dipBars'; x: number; height: number };

export interface Accessory {
  type: 'band' | 'cable';
  from: Anchor;
  to: Anchor;
  layer?: Layer;
}

export type Primitive = Bar | Disc | Polygon | Rectangle;

/** The items that are drawn directly. The others expand to primitives. */
export type DrawableItem =
  Bar | Disc | Polygon | Arrow | JumpRope | Barbell | Dumbbells | Kettlebell;

export type EquipmentItem = DrawableItem | Rectangle | Furniture | Accessory;
