const TINT_OPACITY = 0.14;
const CHANNEL_OFFSETS = [1, 3, 5];

function parseChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

/** `color` is `#RRGGBB`, and `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${formatChannel(opacity * 255)}`;
}

/** The opaque result of drawing `color` at `opacity` over `surfaceColor`. Both are `#RRGGBB`. */
export function blendColors(
  color: string,
  surfaceColor: string,
  opacity: number,
): string {
  const channels = CHANNEL_OFFSETS.map(offset =>
    formatChannel(
      parseChannel(color, offset) * opacity +
        parseChannel(surfaceColor, offset) * (1 - opacity),
    ),
  );
  return `#${channels.join('')}`;
}

/**
 * The background for text or an icon in `color`. With `surfaceColor` the tint
 * is opaque, so that its contrast does not depend on what is behind it.
 */
export function getTint(color: string, surfaceColor?: string): string {
  return surfaceColor
    ? blendColors(color, surfaceColor, TINT_OPACITY)
    : applyOpacity(color, TINT_OPACITY);
}
