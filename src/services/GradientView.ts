import type { ComponentType } from 'react';

export interface GradientViewProps {
  /** Evenly spaced colour stops. */
  colors: readonly string[];
  /** Degrees, as in CSS: 90 runs left to right, and 135 from the top left. */
  angle: number;
}

/** A childless background that fills its parent and takes no touches. */
export type GradientView = ComponentType<GradientViewProps>;
