export interface DeviceScreen {
  width: number;
  height: number;
  cornerRadius: number;
  topInset: number;
  bottomInset: number;
  sideInset: number;
}

export type DeviceName = 'phone' | 'smallPhone' | 'tablet';

const PORTRAIT_SCREENS: Record<DeviceName, DeviceScreen> = {
  phone: {
    width: 390,
    height: 844,
    cornerRadius: 46,
    topInset: 47,
    bottomInset: 34,
    sideInset: 0,
  },
  smallPhone: {
    width: 320,
    height: 568,
    cornerRadius: 10,
    topInset: 20,
    bottomInset: 0,
    sideInset: 0,
  },
  tablet: {
    width: 820,
    height: 1180,
    cornerRadius: 20,
    topInset: 24,
    bottomInset: 20,
    sideInset: 0,
  },
};

/** A phone hides its status bar in landscape, and its notch moves to the side. */
const LANDSCAPE_INSETS: Record<DeviceName, Partial<DeviceScreen>> = {
  phone: { topInset: 0, bottomInset: 21, sideInset: 47 },
  smallPhone: { topInset: 0 },
  tablet: {},
};

export function getDeviceScreen(
  deviceName: DeviceName,
  isLandscape: boolean,
): DeviceScreen {
  const screen = PORTRAIT_SCREENS[deviceName];
  return isLandscape
    ? {
        ...screen,
        ...LANDSCAPE_INSETS[deviceName],
        width: screen.height,
        height: screen.width,
      }
    : screen;
}
