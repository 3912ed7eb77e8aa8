import type { ReactElement } from 'react';

import { Artwork } from './Artwork';
import type { ArtworkName } from './renderArtwork';

interface MedalArtworkProps {
  family: 'streak' | 'totalReps' | 'activeDays' | 'checkIns' | 'collection';
  /** Only `streak` has a platinum medal; other families draw it as gold. */
  tier: 'bronze' | 'silver' | 'gold' | 'platinum' | 'locked';
  size: number;
}

export function MedalArtwork({
  family,
  tier,
  size,
}: MedalArtworkProps): ReactElement {
  const name: ArtworkName =
    family === 'streak'
      ? `medal-streak-${tier}`
      : `medal-${family}-${tier === 'platinum' ? 'gold' : tier}`;

  return <Artwork name={name} width={size} isDeferred />;
}
