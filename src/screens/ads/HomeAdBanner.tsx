import type { ReactElement } from 'react';

export function HomeAdBanner(): ReactElement | null {
  return null;
}
