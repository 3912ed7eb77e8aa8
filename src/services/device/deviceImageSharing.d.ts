import type { ImageSharing } from '../ImageSharing';

// Metro and Jest resolve the .ios.ts or .android.ts implementation; tsc resolves this file.
export function createDeviceImageSharing(): ImageSharing;
