import type { View } from 'react-native';
import type { ImageSharing, ImageSize } from '../../src/services/ImageSharing';
import { FailingFake } from './FailingFake';

export class FakeImageSharing extends FailingFake implements ImageSharing {
  readonly sharedImageSizes: ImageSize[] = [];

  shareViewImage(_view: View, size: ImageSize): Promise<void> {
    return this.runOperation('shareViewImage', () => {
      this.sharedImageSizes.push(size);
    });
  }
}
