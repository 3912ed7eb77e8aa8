import { getWeekStartByLocale } from 'weekstart';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { FakeHomeWidget } from '../fakes/FakeHomeWidget';
import { FakeReminders } from '../fakes/FakeReminders';
import { FakeSoundPlayer } from '../fakes/FakeSoundPlayer';
import { BrowserAudioOutput } from './BrowserAudioOutput';
import { BrowserClock } from './BrowserClock';
import { BrowserFileTransfer } from './BrowserFileTransfer';
import { BrowserGradientView } from './BrowserGradientView';
import { BrowserStorage } from './BrowserStorage';

/** The fakes, with a browser stand-in wherever the browser can do the real job. */
export interface PreviewServices extends Omit<
  FakeServices,
  'fileTransfer' | 'storage'
> {
  clock: BrowserClock;
  fileTransfer: BrowserFileTransfer;
  storage: BrowserStorage;
}

declare global {
  interface Window {
    /** For the control panel and the end-to-end tests. Set just before the app renders. */
    tallybell?: PreviewServices;
  }
}

export function createPreviewServices(): PreviewServices {
  const clock = new BrowserClock();
  const storage = new BrowserStorage();
  return {
    ...createFakeServices({
      languageTags: [...navigator.languages],
      firstWeekday: getWeekStartByLocale(navigator.language),
    }),
    clock,
    fileTransfer: new BrowserFileTransfer(),
    GradientView: BrowserGradientView,
    homeWidget: new FakeHomeWidget(clock),
    reminders: new FakeReminders(clock),
    // Sounds end in real time, also while the app's clock is frozen.
    soundPlayer: new FakeSoundPlayer(
      { getNow: () => performance.now() },
      new BrowserAudioOutput(),
    ),
    storage,
    storageInstances: {
      primary: storage.openInstance('primary'),
      secondary: storage.openInstance('secondary'),
    },
  };
}
