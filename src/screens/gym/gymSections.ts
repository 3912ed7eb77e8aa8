export const GYM_SECTIONS = ['medal', 'plateTheme', 'sound', 'effect'] as const;
export type GymSection = (typeof GYM_SECTIONS)[number];
