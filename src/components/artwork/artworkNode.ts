/** The elements that an SVG file in assets/artwork may use. */
export const ARTWORK_TAGS = [
  'svg',
  'defs',
  'g',
  'path',
  'rect',
  'circle',
  'ellipse',
  'clipPath',
  'linearGradient',
  'radialGradient',
  'stop',
] as const;
export type ArtworkTag = (typeof ARTWORK_TAGS)[number];

/**
 * react-native-svg props, except that `d` is an index into the shared path
 * table and `id` is unique only within its artwork.
 */
export type ArtworkNodeProps = Record<string, string | number | undefined>;

export type ArtworkNode = [
  tag: ArtworkTag,
  props: ArtworkNodeProps,
  ...children: ArtworkNode[],
];
