import type { ReactElement } from 'react';

import type { Medal } from '../../domain/rewards/reward';
import { Artwork } from './Artwork';
import type { ArtworkName } from './renderArtwork';

interface MedalArtworkProps {
  family: Medal['family'];
  /** Only `streak` has a platinum medal; other families draw it as gold. */
  tier: Medal['tier'] | 'locked';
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
