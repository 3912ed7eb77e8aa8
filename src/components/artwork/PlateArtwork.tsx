import type { ReactElement } from 'react';

import type { PlateThemeId } from '../../domain/unlockableIds';
import { Artwork } from './Artwork';

interface PlateArtworkProps {
  plateThemeId: PlateThemeId;
  size: number;
}

/** A plate seen face-on. */
export function PlateArtwork({
  plateThemeId,
  size,
}: PlateArtworkProps): ReactElement {
  return <Artwork name={`plate-${plateThemeId}`} width={size} isDeferred />;
}
