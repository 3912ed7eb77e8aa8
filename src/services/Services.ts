import type { Ads } from './Ads';
import type { AppLifecycle } from './AppLifecycle';
import type { AppSwitcherCover } from './AppSwitcherCover';
import type { Biometrics } from './Biometrics';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { FileTransfer } from './FileTransfer';
import type { GradientView } from './GradientView';
import type { Haptics } from './Haptics';
import type { HomeWidget } from './HomeWidget';
import type { ImageSharing } from './ImageSharing';
import type { StorageInstances } from './KeyValueStorage';
import type { NativeTheme } from './NativeTheme';
import type { PasscodeStorage } from './PasscodeStorage';
import type { Reminders } from './Reminders';
import type { SecureRandom } from './SecureRandom';
import type { SoundPlayer } from './SoundPlayer';
import type { TextSize } from './TextSize';
import type { WakeLock } from './WakeLock';

/** Every phone capability that the app uses. An entry point constructs it and passes it to `App`. */
export interface Services {
  ads: Ads;
  appLifecycle: AppLifecycle;
  appSwitcherCover: AppSwitcherCover;
  biometrics: Biometrics;
  clock: Clock;
  deviceLocale: DeviceLocale;
  fileTransfer: FileTransfer;
  GradientView: GradientView;
  haptics: Haptics;
  homeWidget: HomeWidget;
  imageSharing: ImageSharing;
  nativeTheme: NativeTheme;
  passcodeStorage: PasscodeStorage;
  reminders: Reminders;
  secureRandom: SecureRandom;
  soundPlayer: SoundPlayer;
  storageInstances: StorageInstances;
  textSize: TextSize;
  wakeLock: WakeLock;
}
