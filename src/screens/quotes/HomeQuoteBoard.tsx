import type { ReactElement } from 'react';

export function HomeQuoteBoard(): ReactElement | null {
  return null;
}
