import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ImageSize } from '../ImageSharing';

/** Resolves to a temporary file's path or to a data URI, as `result` selects. */
export function captureViewImage(
  view: View,
  { widthPx, heightPx }: ImageSize,
  result: 'tmpfile' | 'data-uri',
): Promise<string> {
  return captureRef(view, {
    format: 'png',
    result,
    width: widthPx,
    height: heightPx,
    // The default unit is points on iOS, which would triple the image's size.
    sizeUnit: 'px',
  });
}
