import type { ReactElement } from 'react';

export function RewardCelebration(): ReactElement | null {
  return null;
}
