import { interpolateNumber } from '../../numbers';

const SHADOW_COLOR = '#2A1824';

/** Both colours are `#RRGGBB`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const mixChannel = (offset: number): string => {
    const value = interpolateNumber(
      parseInt(from.slice(offset, offset + 2), 16),
      parseInt(to.slice(offset, offset + 2), 16),
      fraction,
    );
    return Math.round(value).toString(16).padStart(2, '0');
  };
  return fraction === 0
    ? from
    : `#${mixChannel(1)}${mixChannel(3)}${mixChannel(5)}`;
}

export function darkenColor(color: string, fraction: number): string {
  return mixColors(color, SHADOW_COLOR, fraction);
}

/** A warm shade, since a neutral one turns skin grey. */
export function shadeSkin(color: string): string {
  return mixColors(color, '#7A3520', 0.2);
}

export function lightenColor(color: string, fraction: number): string {
  return mixColors(color, '#FFFFFF', fraction);
}
