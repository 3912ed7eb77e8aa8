import type { DETAIL_COLORS } from './effectColors';

/** Shapes point up and fit a square of this size centred on (0, 0). */
export const SHAPE_SIZE = 100;

export interface ShapeLayer {
  path: string;
  /** Strokes the path. Without it, the path is filled. */
  strokeWidth?: number;
  /** Replaces the particle's colour. */
  detailColor?: keyof typeof DETAIL_COLORS;
  opacity?: number;
}

function createEllipsePath(radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 1 0`;
  return `M${-radiusX} 0${arc} ${radiusX} 0${arc} ${-radiusX} 0Z`;
}

function createRaysPath(
  rayCount: number,
  innerRadius: number,
  outerRadius: number,
): string {
  return Array.from({ length: rayCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / rayCount;
    const formatPoint = (radius: number): string =>
      `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
    return `M${formatPoint(innerRadius)}L${formatPoint(outerRadius)}`;
  }).join('');
}

const STAR_PATH =
  'M0-44L13-16L42-13L20 8L26 37L0 22L-26 37L-20 8L-42-13L-13-16Z';
const BOLT_PATH = 'M0-47H20L7-19H21L4 7H14L-6 47L-2 17H-14L-3-9H-16Z';

export const PARTICLE_SHAPES = {
  dot: [{ path: createEllipsePath(48) }],
  ring: [{ path: createEllipsePath(45), strokeWidth: 7 }],
  thinRing: [{ path: createEllipsePath(48), strokeWidth: 2.2, opacity: 0.7 }],
  rays: [{ path: createRaysPath(10, 40, 48), strokeWidth: 2.4 }],
  ellipse: [{ path: createEllipsePath(48, 16), strokeWidth: 1.6 }],
  streak: [{ path: 'M0-50Q11-44 8-30L0 50L-8-30Q-11-44 0-50Z' }],
  sparkle: [{ path: 'M0-50Q7-7 50 0Q7 7 0 50Q-7 7-50 0Q-7-7 0-50Z' }],
  rectangle: [{ path: 'M-28-45H28V45H-28Z' }],
  streamer: [{ path: 'M0-44Q26-30 0-15T0 15T0 44', strokeWidth: 11 }],
  square: [
    { path: 'M-50-50H50V50H-50Z' },
    { path: 'M-36-36H-8V-8H-36Z', detailColor: 'highlight' },
  ],
  heart: [
    {
      path: 'M0 44C-20 28-47 10-47-15C-47-44-11-49 0-23C11-49 47-44 47-15C47 10 20 28 0 44Z',
    },
    { path: 'M-35-14Q-35-27-23-28', strokeWidth: 6, detailColor: 'highlight' },
  ],
  bubble: [
    { path: createEllipsePath(46), opacity: 0.2 },
    { path: createEllipsePath(46), strokeWidth: 5 },
    {
      path: 'M-32-8A33 33 0 0 1-9-32',
      strokeWidth: 8,
      detailColor: 'highlight',
    },
  ],
  star: [{ path: STAR_PATH }, { path: STAR_PATH, strokeWidth: 9 }],
  bolt: [
    { path: BOLT_PATH, strokeWidth: 6, opacity: 0.25 },
    { path: BOLT_PATH, detailColor: 'glow' },
    { path: BOLT_PATH, strokeWidth: 2 },
  ],
  zigzag: [{ path: 'M0 46L-11 17L11 5L-9-19L4-46', strokeWidth: 7 }],
  petal: [
    { path: 'M0 48C-38 16-36-30-12-47L0-35L12-47C36-30 38 16 0 48Z' },
    { path: 'M0 40Q-11 14 0-8Q11 14 0 40Z', detailColor: 'highlight' },
  ],
  drop: [
    { path: 'M0 49C-8 22-27 2-27-21A27 27 0 0 1 27-21C27 2 8 22 0 49Z' },
    { path: 'M-15-20Q-14-33-3-36', strokeWidth: 7, detailColor: 'highlight' },
  ],
  note: [
    {
      path: 'M-4-47H5C8-30 38-26 28 6C26-12 15-17 5-19V26C5 48-36 54-36 32C-36 18-17 11-4 16Z',
    },
  ],
  beamedNotes: [
    {
      path: 'M-19-35L43-47V20C43 40 8 45 8 26C8 14 24 8 35 12V-26L-11-17V31C-11 51-46 54-46 37C-46 25-30 19-19 23Z',
    },
  ],
  staff: [
    {
      path: [-12, -6, 0, 6, 12].map(y => `M-48 ${y}q24-12 48 0t48 0`).join(''),
      strokeWidth: 0.8,
      opacity: 0.6,
    },
  ],
  snowflake: [
    { path: createRaysPath(6, 0, 46), strokeWidth: 6 },
    {
      path: 'M-12-38L0-26L12-38M27-29L23-13L39-9M39 9L23 13L27 29M12 38L0 26L-12 38M-27 29L-23 13L-39 9M-39-9L-23-13L-27-29',
      strokeWidth: 5,
    },
  ],
  flame: [
    {
      path: 'M-2-49C6-26 33-14 33 16C33 37 17 48 0 48C-19 48-33 35-33 16C-33 3-27-7-21-14C-20-6-17-2-13 0C-17-18-13-36-2-49Z',
    },
    {
      path: 'M2 0C6 12 17 18 17 30C17 49-16 49-16 30C-16 18-4 13 2 0Z',
      detailColor: 'glow',
    },
  ],
  leaf: [
    { path: 'M0-49C34-24 36 20 3 35V49H-3V35C-36 20-34-24 0-49Z' },
    {
      path: 'M0 34V-28M0 20L15 5M0 20L-15 5M0 0L12-13M0 0L-12-13',
      strokeWidth: 3.5,
      detailColor: 'shadow',
    },
  ],
  planet: [
    { path: createEllipsePath(48) },
    {
      path: 'M34-34A48 48 0 0 1-34 34A62 62 0 0 0 34-34Z',
      detailColor: 'shadow',
    },
  ],
  coin: [
    { path: createEllipsePath(48) },
    { path: createEllipsePath(36), detailColor: 'glow' },
    { path: 'M-10-11L3-20V20M-10 20H14', strokeWidth: 9 },
  ],
  spiral: [
    {
      path: 'M0 0A7 7 0 0 1 14 0A21 21 0 0 1-28 0A35 35 0 0 1 42 0M0 0A7 7 0 0 1-14 0A21 21 0 0 1 28 0A35 35 0 0 1-42 0',
      strokeWidth: 4.5,
    },
  ],
  arch: [{ path: 'M-46 25A46 46 0 0 1 46 25', strokeWidth: 6.4 }],
  cloud: [
    { path: 'M-28 26A19 19 0 0 1-30-12A25 25 0 0 1 18-16A21 21 0 1 1 28 26Z' },
  ],
  firework: [
    { path: createRaysPath(16, 46, 47), strokeWidth: 5 },
    { path: createRaysPath(16, 25, 39), strokeWidth: 3 },
    { path: createRaysPath(8, 8, 18), strokeWidth: 3 },
  ],
} satisfies Record<string, readonly ShapeLayer[]>;

export type ParticleShapeName = keyof typeof PARTICLE_SHAPES;
