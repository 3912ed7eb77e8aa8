import type { ReactElement } from 'react';
import { Readout } from '../controls/Readout';
import { Section } from '../controls/Section';
import type { ServicesProps } from '../useAppServices';

/** The latest item and the number of items, such as "rep · #12". */
function formatLog(items: string[]): string {
  return items.length > 0 ? `${items.at(-1)} · #${items.length}` : '';
}

export function OutputSection({
  services,
}: Pick<ServicesProps, 'services'>): ReactElement {
  const { ads, haptics, imageSharing, soundPlayer, wakeLock } = services;
  const imageSizes = imageSharing.sharedImageSizes.map(
    size => `${size.widthPx} × ${size.heightPx}`,
  );
  return (
    <Section title="Output">
      <Readout label="Haptic" text={formatLog(haptics.triggeredKinds)} />
      <Readout label="Sound" text={formatLog(soundPlayer.playedSounds)} />
      <Readout label="Shared image" text={formatLog(imageSizes)} />
      <Readout
        label="Ad link"
        text={formatLog(ads.openedBanners.map(banner => banner.linkUrl))}
      />
      <Readout
        label="Keep awake"
        text={wakeLock.isKeepAwakeEnabled ? 'On' : 'Off'}
      />
    </Section>
  );
}
