import type { ReactElement } from 'react';

import { Artwork } from './Artwork';

interface MascotArtworkProps {
  stage: 1 | 2 | 3 | 4 | 5;
  size: number;
}

export function MascotArtwork({
  stage,
  size,
}: MascotArtworkProps): ReactElement {
  return <Artwork name={`mascot-${stage}`} width={size} />;
}
