import type { View } from 'react-native';

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface ImageSharing {
  /** Captures `view` as a PNG and opens the share sheet. A cancel resolves; a failure rejects. */
  shareViewImage(view: View, size: ImageSize): Promise<void>;
}
