import type { ReactElement } from 'react';

import type { MascotStage } from '../../domain/rewards/mascot';
import { Artwork } from './Artwork';

interface MascotArtworkProps {
  stage: MascotStage;
  size: number;
}

export function MascotArtwork({
  stage,
  size,
}: MascotArtworkProps): ReactElement {
  return <Artwork name={`mascot-${stage}`} width={size} />;
}
