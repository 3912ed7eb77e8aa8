import { adBannerUrl } from '../../../app.json';
import type { Services } from '../Services';
import { createDeviceAds } from './deviceAds';
import { createDeviceAppLifecycle } from './deviceAppLifecycle';
import { createDeviceAppSwitcherCover } from './deviceAppSwitcherCover';
import { createDeviceBiometrics } from './deviceBiometrics';
import { createDeviceClock } from './deviceClock';
import { createDeviceFileTransfer } from './deviceFileTransfer';
import { DeviceGradientView } from './DeviceGradientView';
import { createDeviceHaptics } from './deviceHaptics';
import { createDeviceHomeWidget } from './deviceHomeWidget';
import { createDeviceImageSharing } from './deviceImageSharing';
import { createDeviceLocale } from './deviceLocale';
import { createDeviceNativeTheme } from './deviceNativeTheme';
import { createDevicePasscodeStorage } from './devicePasscodeStorage';
import { createDeviceReminders } from './deviceReminders';
import { createDeviceSecureRandom } from './deviceSecureRandom';
import { createDeviceSoundPlayer } from './deviceSoundPlayer';
import { createDeviceStorageInstances } from './deviceStorage';
import { createDeviceTextSize } from './deviceTextSize';
import { createDeviceWakeLock } from './deviceWakeLock';

export function createDeviceServices(): Services {
  const appLifecycle = createDeviceAppLifecycle();
  return {
    ads: createDeviceAds(adBannerUrl),
    appLifecycle,
    appSwitcherCover: createDeviceAppSwitcherCover(),
    biometrics: createDeviceBiometrics(),
    clock: createDeviceClock(appLifecycle),
    deviceLocale: createDeviceLocale(),
    fileTransfer: createDeviceFileTransfer(),
    GradientView: DeviceGradientView,
    haptics: createDeviceHaptics(),
    homeWidget: createDeviceHomeWidget(),
    imageSharing: createDeviceImageSharing(),
    nativeTheme: createDeviceNativeTheme(),
    passcodeStorage: createDevicePasscodeStorage(),
    reminders: createDeviceReminders(),
    secureRandom: createDeviceSecureRandom(),
    soundPlayer: createDeviceSoundPlayer(),
    storageInstances: createDeviceStorageInstances(),
    textSize: createDeviceTextSize(),
    wakeLock: createDeviceWakeLock(),
  };
}
