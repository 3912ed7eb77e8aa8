export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  /** Between a screen's edge and its content. */
  gutter: 16,
  /** Between adjacent cards. */
  cardGap: 10,
} as const;

export const sizes = {
  /** The minimum for anything that can be pressed, hit slop included. */
  touchTarget: 48,
  /** An icon button or a category tile. */
  control: 44,
  /** The maximum for a single column of content, such as Settings or a sheet. */
  readableWidth: 600,
} as const;

/** The hit slop that extends a control of `controlSize` dp to a full touch target. */
export function getHitSlop(controlSize: number): number {
  return Math.max(0, (sizes.touchTarget - controlSize) / 2);
}
