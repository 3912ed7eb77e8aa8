import { Linking } from 'react-native';
import { z } from 'zod';
import type { AdBanner, Ads } from '../Ads';

const REQUEST_TIMEOUT_MS = 5000;

// React Native's URL class accepts a URL with no host, so the host is checked explicitly.
const httpsUrlSchema = z.url({ protocol: /^https$/, hostname: /.+/ });

const bannerSchema = z.object({
  imageUrl: httpsUrlSchema,
  linkUrl: httpsUrlSchema,
  altText: z.string().trim().min(1),
});

async function fetchBanner(bannerUrl: string): Promise<AdBanner> {
  if (!httpsUrlSchema.safeParse(bannerUrl).success) {
    throw new Error(
      `adBannerUrl must be an https URL, received "${bannerUrl}"`,
    );
  }
  // React Native's fetch has no timeout of its own, and no AbortSignal.timeout.
  const abortController = new AbortController();
  const timeoutId = setTimeout(
    () => abortController.abort(),
    REQUEST_TIMEOUT_MS,
  );
  try {
    const response = await fetch(bannerUrl, {
      // By default, React Native stores and sends cookies, and iOS sends the device's languages.
      credentials: 'omit',
      headers: { Accept: 'application/json', 'Accept-Language': '*' },
      signal: abortController.signal,
    });
    if (!response.ok) {
      throw new Error(`banner request failed with status ${response.status}`);
    }
    return bannerSchema.parse(await response.json());
  } finally {
    clearTimeout(timeoutId);
  }
}

/** `bannerUrl` serves one `AdBanner` as JSON. An empty one makes no request. */
export function createDeviceAds(bannerUrl: string): Ads {
  return {
    loadBanner: () => fetchBanner(bannerUrl),
    openBannerLink: async ({ linkUrl }) => {
      await Linking.openURL(linkUrl);
    },
  };
}
