import type { ReactElement } from 'react';

export function LockSettingsRows(): ReactElement | null {
  return null;
}
