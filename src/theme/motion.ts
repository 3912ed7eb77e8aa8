/** Milliseconds. */
export const durations = {
  /** A control that changes state, and a fade under reduced motion. */
  fast: 150,
  sheet: 220,
  /** A bar or ring that moves to a new value. */
  progress: 280,
  /** The time for which a toast stays visible. */
  toast: 3000,
} as const;

/** Configurations for Reanimated's `withSpring`. */
export const springs = {
  /** A slight overshoot. */
  settle: { mass: 1, stiffness: 260, damping: 22 },
  /** A clear overshoot. */
  bounce: { mass: 1, stiffness: 380, damping: 18 },
} as const;
