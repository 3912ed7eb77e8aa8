/** Bright on the dark hero gradient, saturated on the light one. */
export const EFFECT_COLORS = {
  mint: { dark: '#A5DBA1', light: '#2F7D3D' },
  green: { dark: '#7FDB6A', light: '#35962F' },
  yellow: { dark: '#FFE066', light: '#E39B00' },
  gold: { dark: '#FFC02E', light: '#D68400' },
  orange: { dark: '#FF9142', light: '#E85F0C' },
  red: { dark: '#FF6159', light: '#D92F32' },
  pink: { dark: '#FF9CC4', light: '#E0448A' },
  violet: { dark: '#C49BFF', light: '#8347D6' },
  blue: { dark: '#62AEFF', light: '#1F6BD6' },
  cyan: { dark: '#6FE7F0', light: '#0A8FA6' },
  ice: { dark: '#EAF6FF', light: '#4A86C2' },
  cloud: { dark: '#F4F8FC', light: '#8FB4DA' },
} as const;

export type EffectColorName = keyof typeof EFFECT_COLORS;

/** Details drawn over a particle's own colour, the same in both themes. */
export const DETAIL_COLORS = {
  highlight: 'rgba(255, 255, 255, 0.7)',
  shadow: 'rgba(60, 30, 0, 0.35)',
  glow: '#FFE98A',
} as const;
