export const opacities = {
  pressed: 0.65,
  disabled: 0.4,
} as const;
