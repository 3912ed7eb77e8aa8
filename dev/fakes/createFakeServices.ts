import type { Weekday } from '../../src/domain/localDate';
import type { Services } from '../../src/services/Services';
import { FakeAds } from './FakeAds';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAppSwitcherCover } from './FakeAppSwitcherCover';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeClock } from './FakeClock';
import { FakeDeviceLocale } from './FakeDeviceLocale';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakeHaptics } from './FakeHaptics';
import { FakeHomeWidget } from './FakeHomeWidget';
import { FakeImageSharing } from './FakeImageSharing';
import { FakeNativeTheme } from './FakeNativeTheme';
import { FakePasscodeStorage } from './FakePasscodeStorage';
import { FakeReminders } from './FakeReminders';
import { FakeSecureRandom } from './FakeSecureRandom';
import { FakeSoundPlayer } from './FakeSoundPlayer';
import { FakeStorage } from './FakeStorage';
import { FakeTextSize } from './FakeTextSize';
import { FakeWakeLock } from './FakeWakeLock';

/** `Services`, with each fake's controls. No fake imports React Native, so they run in plain Node. */
export interface FakeServices extends Services {
  ads: FakeAds;
  appLifecycle: FakeAppLifecycle;
  appSwitcherCover: FakeAppSwitcherCover;
  biometrics: FakeBiometrics;
  clock: FakeClock;
  deviceLocale: FakeDeviceLocale;
  fileTransfer: FakeFileTransfer;
  haptics: FakeHaptics;
  homeWidget: FakeHomeWidget;
  imageSharing: FakeImageSharing;
  nativeTheme: FakeNativeTheme;
  passcodeStorage: FakePasscodeStorage;
  reminders: FakeReminders;
  soundPlayer: FakeSoundPlayer;
  /** The data and the controls behind `storageInstances`. */
  storage: FakeStorage;
  textSize: FakeTextSize;
  wakeLock: FakeWakeLock;
}

export interface FakeServicesOptions {
  now?: number;
  timeZone?: string;
  languageTags?: string[];
  firstWeekday?: Weekday;
}

export function createFakeServices({
  now = Date.parse('2027-03-01T12:00:00Z'),
  timeZone = 'UTC',
  languageTags = ['en-US'],
  firstWeekday = 0,
}: FakeServicesOptions = {}): FakeServices {
  const clock = new FakeClock(now, timeZone);
  const storage = new FakeStorage();
  return {
    ads: new FakeAds(),
    appLifecycle: new FakeAppLifecycle(),
    appSwitcherCover: new FakeAppSwitcherCover(),
    biometrics: new FakeBiometrics(),
    clock,
    deviceLocale: new FakeDeviceLocale(languageTags, firstWeekday),
    fileTransfer: new FakeFileTransfer(),
    GradientView: () => null,
    haptics: new FakeHaptics(),
    homeWidget: new FakeHomeWidget(clock),
    imageSharing: new FakeImageSharing(),
    nativeTheme: new FakeNativeTheme(),
    passcodeStorage: new FakePasscodeStorage(),
    reminders: new FakeReminders(clock),
    secureRandom: new FakeSecureRandom(),
    soundPlayer: new FakeSoundPlayer(clock),
    storage,
    storageInstances: storage.openInstances(),
    textSize: new FakeTextSize(),
    wakeLock: new FakeWakeLock(),
  };
}

/**
 * Kills the process that holds `services`, and returns the services of the next
 * launch on the same device: its disk, keychain, clock, reminders and widget.
 */
export function relaunchFakeServices(services: FakeServices): FakeServices {
  const { clock, homeWidget, storage } = services;
  return {
    ...services,
    appLifecycle: new FakeAppLifecycle(),
    appSwitcherCover: new FakeAppSwitcherCover(),
    haptics: new FakeHaptics(),
    homeWidget: new FakeHomeWidget(clock, homeWidget.snapshots),
    soundPlayer: new FakeSoundPlayer(clock),
    storageInstances: storage.openInstances(),
    wakeLock: new FakeWakeLock(),
  };
}
