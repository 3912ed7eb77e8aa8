import type { AdBanner, Ads } from '../../src/services/Ads';
import { FailingFake } from './FailingFake';

const BANNER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="50" viewBox="0 0 320 50">
  <linearGradient id="fill"><stop stop-color="#2C4057"/><stop offset="1" stop-color="#45637F"/></linearGradient>
  <rect width="320" height="50" fill="url(#fill)"/>
  <text x="160" y="30" fill="#FFF" font-family="Inter, Helvetica, Arial, sans-serif" font-size="15" font-weight="700" text-anchor="middle">Sample banner &#183; 320 &#215; 50</text>
</svg>`;

export class FakeAds extends FailingFake implements Ads {
  banner: AdBanner = {
    imageUrl: `data:image/svg+xml;base64,${btoa(BANNER_SVG)}`,
    linkUrl: 'https://ads.example/offer',
    altText: 'Sample banner',
  };
  readonly openedBanners: AdBanner[] = [];

  loadBanner(): Promise<AdBanner> {
    return this.runOperation('loadBanner', () => this.banner);
  }

  openBannerLink(banner: AdBanner): Promise<void> {
    return this.runOperation('openBannerLink', () => {
      this.openedBanners.push(banner);
    });
  }
}
