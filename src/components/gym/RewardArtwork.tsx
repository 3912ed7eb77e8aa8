import type { ReactElement } from 'react';
import type { Reward } from '../../domain/rewards/reward';
import { MascotArtwork } from '../artwork/MascotArtwork';
import { MedalArtwork } from '../artwork/MedalArtwork';
import { PlateArtwork } from '../artwork/PlateArtwork';
import { RepSoundIcon } from '../effects/RepSoundIcon';
import { TouchEffectThumbnail } from '../effects/TouchEffectThumbnail';

interface RewardArtworkProps {
  reward: Reward;
  size: number;
}

export function RewardArtwork({
  reward,
  size,
}: RewardArtworkProps): ReactElement {
  switch (reward.kind) {
    case 'mascot':
      return <MascotArtwork stage={reward.stage} size={size} />;
    case 'medal':
      return (
        <MedalArtwork family={reward.family} tier={reward.tier} size={size} />
      );
    case 'plateTheme':
      return <PlateArtwork plateThemeId={reward.itemId} size={size} />;
    case 'sound':
      return <RepSoundIcon soundId={reward.itemId} size={size} />;
    case 'effect':
      return <TouchEffectThumbnail effectId={reward.itemId} size={size} />;
  }
}
