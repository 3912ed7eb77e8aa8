import type { ReactElement } from 'react';

export function DeleteAllRow(): ReactElement | null {
  return null;
}
