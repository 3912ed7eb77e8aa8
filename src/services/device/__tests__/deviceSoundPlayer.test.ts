import { NativeModules, Platform } from 'react-native';

// The module lacks `setActive` and `enableInSilenceMode`, so a call to either, which would stop other audio, throws.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getDirectories: () => ({ MainBundlePath: '/Tallybell.app' }),
  setCategory: jest.fn(),
  prepare: jest.fn(),
  play: jest.fn(),
  release: jest.fn(),
};
// The library reads its native module on import.
NativeModules.RNSound = nativeModule;
const { createDeviceSoundPlayer } = jest.requireActual('../deviceSoundPlayer');

const LOAD_ERROR = { code: -1, message: 'resource not found' };
let soundPlayer;

function completeLoads(playerIndexes, error = null) {
  for (const index of playerIndexes) {
    const [, , , callback] = nativeModule.prepare.mock.calls[index];
    callback(error, error ? null : { duration: 0.3 });
  }
}

/** The player that each call of `method` addressed, as its index in creation order. */
function getPlayerIndexes(method) {
  const playerKeys = nativeModule.prepare.mock.calls.map(([, key]) => key);
  return method.mock.calls.map(([key]) => playerKeys.indexOf(key));
}

async function loadPlayers(soundName, playerIndexes) {
  const loadPromise = soundPlayer.loadSound(soundName, playerIndexes.length);
  completeLoads(playerIndexes);
  await loadPromise;
}

async function failFirstLoad() {
  const loadPromise = soundPlayer.loadSound('rep_bell', 1);
  completeLoads([0], LOAD_ERROR);
  await expect(loadPromise).rejects.toThrow('failed to load rep_bell.wav');
}

beforeEach(() => {
  jest.clearAllMocks();
  soundPlayer = createDeviceSoundPlayer();
});

it("sets the platform's mixing category before the first load", () => {
  expect(nativeModule.prepare).not.toHaveBeenCalled();
  expect(nativeModule.setCategory.mock.calls).toEqual([
    Platform.select({ ios: ['Ambient', false], android: ['Playback', true] }),
  ]);
});

it("loads the file from the platform's bundled resources", async () => {
  await loadPlayers('add_five', [0]);

  expect(nativeModule.prepare.mock.lastCall[0]).toBe(
    Platform.select({
      ios: '/Tallybell.app/add_five.wav',
      android: 'add_five',
    }),
  );
});

it('uses every player before it reuses one', async () => {
  await loadPlayers('rep_bell', [0, 1, 2, 3]);

  for (let index = 0; index < 6; index += 1) {
    soundPlayer.playSound('rep_bell');
  }

  expect(getPlayerIndexes(nativeModule.play)).toEqual([3, 2, 1, 0, 3, 2]);
});

it("plays each sound from that sound's pool", async () => {
  await loadPlayers('rep_bell', [0]);
  await loadPlayers('add_five', [1]);

  soundPlayer.playSound('add_five');
  soundPlayer.playSound('rep_bell');

  expect(getPlayerIndexes(nativeModule.play)).toEqual([1, 0]);
});

it('creates no more players when a sound is loaded again', async () => {
  const loadPromises = [
    soundPlayer.loadSound('rep_bell', 2),
    soundPlayer.loadSound('rep_bell', 2),
  ];
  completeLoads([0, 1]);
  await Promise.all(loadPromises);

  await soundPlayer.loadSound('rep_bell', 2);

  expect(nativeModule.prepare).toHaveBeenCalledTimes(2);
});

it('skips a sound that is still loading', () => {
  soundPlayer.loadSound('rep_bell', 1);

  soundPlayer.playSound('rep_bell');

  expect(nativeModule.play).not.toHaveBeenCalled();
});

it('skips a sound that failed to load', async () => {
  await failFirstLoad();

  soundPlayer.playSound('rep_bell');

  expect(nativeModule.play).not.toHaveBeenCalled();
});

it('retries a failed load', async () => {
  await failFirstLoad();

  await loadPlayers('rep_bell', [1]);
  soundPlayer.playSound('rep_bell');

  expect(getPlayerIndexes(nativeModule.play)).toEqual([1]);
});

it("releases a pool's other players when one fails", async () => {
  const loadPromise = soundPlayer.loadSound('rep_bell', 3);

  completeLoads([1], LOAD_ERROR);
  completeLoads([0, 2]);

  await expect(loadPromise).rejects.toThrow('failed to load');
  expect(getPlayerIndexes(nativeModule.release).sort()).toEqual([0, 2]);
});

it('releases every loaded player once', async () => {
  await loadPlayers('rep_bell', [0, 1]);
  await loadPlayers('add_five', [2]);

  soundPlayer.releaseSounds();
  soundPlayer.releaseSounds();

  expect(getPlayerIndexes(nativeModule.release).sort()).toEqual([0, 1, 2]);
});

it('releases a player whose load ends after the release', async () => {
  const loadPromise = soundPlayer.loadSound('rep_bell', 2);

  soundPlayer.releaseSounds();
  completeLoads([0, 1]);
  await loadPromise;

  expect(getPlayerIndexes(nativeModule.release)).toEqual([0, 1]);
});

it('keeps a newer pool when a released load fails', async () => {
  const releasedLoadPromise = soundPlayer.loadSound('rep_bell', 1);
  soundPlayer.releaseSounds();
  await loadPlayers('rep_bell', [1]);

  completeLoads([0], LOAD_ERROR);
  await expect(releasedLoadPromise).rejects.toThrow('failed to load');
  soundPlayer.playSound('rep_bell');

  expect(getPlayerIndexes(nativeModule.play)).toEqual([1]);
});
