import Share from 'react-native-share';
import type { ImageSharing } from '../ImageSharing';
import { captureViewImage } from './captureViewImage';

/** React Native's built-in `Share` drops the image on Android. */
export function createDeviceImageSharing(): ImageSharing {
  return {
    shareViewImage: async (view, size) => {
      await Share.open({
        // Both libraries default to the external cache, which the share library's FileProvider does not cover.
        url: await captureViewImage(view, size, 'data-uri'),
        useInternalStorage: true,
        type: 'image/png',
        // With a fixed name, each image replaces the previous one in the cache.
        filename: 'tallybell',
        failOnCancel: false,
      });
    },
  };
}
