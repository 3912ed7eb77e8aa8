import type { PlateThemeId } from '../../domain/unlockableIds';

/** Texture paths use this coordinate space, which is stretched to each plate. */
export const TEXTURE_WIDTH = 14;
export const TEXTURE_HEIGHT = 84;

export type GradientStop = [offset: number, color: string, opacity?: number];

/** An array repeats along the sleeve, from the innermost plate. */
export type PlateColor = string | string[];

interface TextureLayer {
  d: string;
  fill?: PlateColor;
  stroke?: PlateColor;
  strokeWidth?: number;
  /** Defaults to `round`. */
  strokeLinecap?: 'butt';
  strokeDasharray?: string;
  opacity?: number;
}

export interface PlateMaterial {
  /** A gradient runs from top to bottom. */
  base: { color: PlateColor } | { gradient: GradientStop[] };
  borderColor?: string;
  cornerRadius?: number;
  /** Painted in order, over the base and under the shading. */
  texture: TextureLayer[];
}

export const CYLINDER_SHADING: GradientStop[] = [
  [0, '#000', 0.16],
  [0.1, '#000', 0],
  [0.1, '#FFF', 0],
  [0.24, '#FFF', 0.34],
  [0.48, '#FFF', 0],
  [0.52, '#000', 0],
  [1, '#02141A', 0.36],
];

export const CHAMFER_SHADING: GradientStop[] = [
  [0, '#FFF', 0.38],
  [0.2, '#FFF', 0],
  [0.72, '#000', 0],
  [1, '#000', 0.32],
];

const NEON_TUBE_PATH = 'M4 8q3-4 6 0V76q-3 4-6 0Z';
const NEON_COLORS = ['#FF3DCB', '#22E0FF', '#B6FF3D'];

export const PLATE_MATERIALS: Record<PlateThemeId, PlateMaterial> = {
  mint: {
    base: { color: ['#8FCB8C', '#77B97D'] },
    borderColor: '#3F7A52',
    texture: [{ d: 'M5.5 0h3v84h-3Z', fill: '#2F7448', opacity: 0.16 }],
  },
  iron: {
    base: { color: '#6D7681' },
    borderColor: '#7C8790',
    texture: [
      { d: 'M7 13v14M7 57v14', stroke: '#23272C', strokeWidth: 5 },
      { d: 'M0 36h14M0 48h14', stroke: '#8A939C', strokeWidth: 1 },
    ],
  },
  competition: {
    base: { color: ['#E23B3B', '#2F74D8', '#FFC21F', '#33A457', '#ECEFF1'] },
    borderColor: '#7C8790',
    texture: [
      { d: 'M0 33h14v18H0Z', fill: '#FFF', opacity: 0.92 },
      { d: 'M4.5 39h5M4.5 45h5', stroke: '#333A42', strokeWidth: 2 },
    ],
  },
  chrome: {
    base: {
      gradient: [
        [0, '#8FB0D0'],
        [0.44, '#FFF'],
        [0.5, '#36414E'],
        [0.72, '#AAB6C2'],
        [0.9, '#FFF'],
      ],
    },
    borderColor: '#7C8790',
    texture: [
      { d: 'M3.5 6V78', stroke: '#FFF', strokeWidth: 1.2, opacity: 0.7 },
    ],
  },
  wood: {
    base: { color: ['#C98F52', '#B67A40'] },
    texture: [
      {
        d: 'M4 0C7 16 1 24 2.5 34S6 56 3 84M10 0C8 14 13 24 12 34S8 58 11 84M7 48v30',
        stroke: '#7A4822',
        strokeWidth: 1,
      },
      { d: 'M5.2 31a2 5 0 1 0 4 0a2 5 0 1 0-4 0Z', fill: '#7A4822' },
    ],
  },
  donut: {
    base: { color: '#E8B06A' },
    cornerRadius: 6,
    texture: [
      {
        d: 'M0 0H9q4 7 0 14t0 14 0 14 0 14 0 14 0 14H0Z',
        fill: ['#FF8FB8', '#7B4630', '#FFF1DE'],
      },
      { d: 'M3 10l2.5 2.5M5.5 44l-2.5 2.5', stroke: '#FFF', strokeWidth: 1.8 },
      {
        d: 'M3 18l2.5 2.5M5.5 52l-2.5 2.5',
        stroke: '#FFD84F',
        strokeWidth: 1.8,
      },
      {
        d: 'M3 26l2.5 2.5M5.5 60l-2.5 2.5',
        stroke: '#62CBE8',
        strokeWidth: 1.8,
      },
      {
        d: 'M3 34l2.5 2.5M5.5 68l-2.5 2.5',
        stroke: '#8A56C9',
        strokeWidth: 1.8,
      },
    ],
  },
  marble: {
    base: { color: '#F6F4F1' },
    borderColor: '#7C8790',
    texture: [
      {
        d: 'M0 26C6 22 6 12 14 8V20C8 24 8 32 0 36ZM0 70C6 68 8 58 14 56V66L0 78Z',
        fill: '#8E97A6',
        opacity: 0.3,
      },
      {
        d: 'M0 26C6 22 6 12 14 8M0 70C6 68 8 58 14 56',
        stroke: '#7D8490',
        strokeWidth: 0.9,
      },
      { d: 'M0 52C8 48 6 40 14 34', stroke: '#CF9F3C', strokeWidth: 1.4 },
    ],
  },
  watermelon: {
    base: { color: '#3F9E4D' },
    texture: [
      {
        d: 'M4 7h6q4 0 4 4v62q0 4-4 4H4q-4 0-4-4V11q0-4 4-4Z',
        fill: '#EAF6CF',
      },
      {
        d: 'M4 11h6q4 0 4 4v54q0 4-4 4H4q-4 0-4-4V15q0-4 4-4Z',
        fill: '#F54D60',
      },
      {
        d: 'M5.5 19c-3 4-1.7 6 0 6s3-2 0-6ZM8.5 32c-3 4-1.7 6 0 6s3-2 0-6ZM5.5 45c-3 4-1.7 6 0 6s3-2 0-6ZM8.5 58c-3 4-1.7 6 0 6s3-2 0-6Z',
        fill: '#36191C',
      },
    ],
  },
  neon: {
    base: { color: '#1B1436' },
    borderColor: '#55478C',
    texture: [
      {
        d: NEON_TUBE_PATH,
        stroke: NEON_COLORS,
        strokeWidth: 5.7,
        opacity: 0.22,
      },
      { d: NEON_TUBE_PATH, stroke: NEON_COLORS, strokeWidth: 1.9 },
      { d: NEON_TUBE_PATH, stroke: '#FFF', strokeWidth: 0.72 },
    ],
  },
  ice: {
    base: { color: '#86CFF2' },
    borderColor: '#4C9BCC',
    texture: [
      { d: 'M0 8L14 26L0 40ZM14 44L0 62L14 74Z', fill: '#FFF', opacity: 0.5 },
      { d: 'M0 0H14V12L11.5 20L9 11L6.5 25L4 11L0 16Z', fill: '#FFF' },
    ],
  },
  lava: {
    base: {
      gradient: [
        [0, '#FF3D0F'],
        [0.25, '#FF7A14'],
        [0.5, '#FFD84F'],
        [0.75, '#FF7A14'],
        [1, '#FF3D0F'],
      ],
    },
    borderColor: '#A8563A',
    texture: [
      {
        d: 'M0 0H14V13L7 17L0 12ZM0 15L6.5 20L14 16V29L6 33L0 28ZM0 33L5 37L4 46L0 48ZM8 37.5L14 34.5V50L7 46ZM0 53L6 50L14 55V66L7 63L0 68ZM0 71L7 66L14 69V84H0Z',
        fill: '#463230',
      },
    ],
  },
  galaxy: {
    base: {
      gradient: [
        [0, '#2A2478'],
        [0.25, '#6A3BC4'],
        [0.5, '#C653C9'],
        [0.75, '#3563D0'],
        [1, '#232070'],
      ],
    },
    borderColor: '#8E7BF0',
    texture: [
      {
        d: 'M4 10h.1M10 17h.1M3 44h.1M10 52h.1M5 63h.1M9 73h.1',
        stroke: '#FFF',
        strokeWidth: 1.4,
      },
      {
        d: 'M7 24.5Q7.6 28.4 11.5 29Q7.6 29.6 7 33.5Q6.4 29.6 2.5 29Q6.4 28.4 7 24.5Z',
        fill: '#FFF',
      },
    ],
  },
  gold: {
    base: {
      gradient: [
        [0, '#F0A800'],
        [0.25, '#FFE98F'],
        [0.5, '#FFB800'],
        [0.75, '#E09500'],
        [1, '#FFD84F'],
      ],
    },
    texture: [
      {
        d: 'M7 4V33M7 80V51',
        stroke: '#9A6000',
        strokeWidth: 9,
        strokeLinecap: 'butt',
        strokeDasharray: '1 2.6',
        opacity: 0.55,
      },
      { d: 'M7 36l4 6-4 6-4-6Z', fill: '#FFF8DC' },
    ],
  },
};
