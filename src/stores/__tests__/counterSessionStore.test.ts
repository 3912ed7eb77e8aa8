import {
  advanceClock,
  flushPromises,
  launchWithGoal,
} from '../../test-utils/launchStores';

let app;
let closeCounter;

beforeEach(async () => {
  app = await launchWithGoal();
  closeCounter = app.counterSessionStore.getState().openCounter('push-ups');
  await flushPromises();
});

describe('sound players', () => {
  it('are released when the Counter closes', () => {
    closeCounter();
    expect(app.services.soundPlayer.getLoadedSounds()).toEqual([]);
  });

  it('are released in the background', () => {
    app.services.appLifecycle.setState('background');
    expect(app.services.soundPlayer.getLoadedSounds()).toEqual([]);
  });

  it('are loaded again on resume', async () => {
    app.services.appLifecycle.setState('background');
    app.services.appLifecycle.setState('active');
    await flushPromises();
    expect(app.services.soundPlayer.getLoadedSounds()).toHaveLength(6);
  });

  it('stay loaded when an earlier Counter closes late', () => {
    app.counterSessionStore.getState().openCounter('squats');
    closeCounter();
    expect(app.services.soundPlayer.getLoadedSounds()).toHaveLength(6);
  });
});

describe('keep-awake', () => {
  it.each([
    [599_999, true],
    [600_000, false],
  ])('after %i ms without a touch is %s', async (idleMs, isAwake) => {
    await advanceClock(app, idleMs);
    expect(app.services.wakeLock.isKeepAwakeEnabled).toBe(isAwake);
  });

  it('resumes with the next rep', async () => {
    await advanceClock(app, 600_000);
    app.counterStore.getState().countRep('push-ups');
    expect(app.services.wakeLock.isKeepAwakeEnabled).toBe(true);
  });

  it('ends when the Counter closes', () => {
    closeCounter();
    expect(app.services.wakeLock.isKeepAwakeEnabled).toBe(false);
  });
});
