import type { ReactElement } from 'react';

export function UnlockNotice(): ReactElement | null {
  return null;
}
