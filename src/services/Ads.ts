export interface AdBanner {
  imageUrl: string;
  linkUrl: string;
  altText: string;
}

export interface Ads {
  /** Rejects with no configured address, offline, on a timeout and on an invalid response. */
  loadBanner(): Promise<AdBanner>;
  openBannerLink(banner: AdBanner): Promise<void>;
}
