import { Share } from 'react-native';
import { releaseCapture } from 'react-native-view-shot';
import type { ImageSharing } from '../ImageSharing';
import { captureViewImage } from './captureViewImage';

export function createDeviceImageSharing(): ImageSharing {
  return {
    shareViewImage: async (view, size) => {
      const path = await captureViewImage(view, size, 'tmpfile');
      try {
        // This resolves when the sheet closes, also on a cancel.
        await Share.share({ url: path });
      } finally {
        releaseCapture(path);
      }
    },
  };
}
