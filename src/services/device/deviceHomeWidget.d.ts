import type { HomeWidget } from '../HomeWidget';

// Metro and Jest resolve the .ios.ts or .android.ts implementation; tsc resolves this file.
export function createDeviceHomeWidget(): HomeWidget;
