import { relaunchFakeServices } from '../../../dev/fakes/createFakeServices';
import { TEST_PASSCODE } from '../../../dev/testPasscode';
import {
  advanceClock,
  launchStores,
  relaunchStores,
} from '../../test-utils/launchStores';
import {
  NEW_PASSCODE,
  submitWrongPasscodes,
  suspendApp,
  turnOnBiometricLock,
  turnOnLock,
} from '../../test-utils/lockFixtures';

let app;
let biometrics;
const getLockState = () => app.lockStore.getState();
const getSettings = () => app.settingsStore.getState().settings;

beforeEach(async () => {
  app = await launchStores();
  biometrics = app.services.biometrics;
});

it('leaves biometrics off when the enabling prompt fails', async () => {
  biometrics.shouldFail = true;
  await turnOnBiometricLock(app);
  expect(getSettings().biometrics).toBe(false);
});

it('starts a new lock with biometrics off', async () => {
  await turnOnBiometricLock(app);
  await getLockState().turnOffLock();
  await turnOnLock(app);
  expect(getSettings().biometrics).toBe(false);
});

it.each(['unlockWithBiometrics', 'startPasscodeReset'])(
  'ignores %s while biometrics are off',
  async actionName => {
    await turnOnLock(app);
    app = await relaunchStores(app);
    await getLockState()[actionName]();
    expect([getLockState().status, biometrics.prompts]).toEqual(['locked', []]);
  },
);

it('unlocks at the launch after a successful prompt', async () => {
  await turnOnBiometricLock(app);
  app = await relaunchStores(app);
  expect(getLockState().status).toBe('unlocked');
});

it('asks for the passcode when the sensor cannot be queried', async () => {
  await turnOnBiometricLock(app);
  biometrics.getBiometryType = () => Promise.reject(new Error('sensor error'));
  app = await relaunchStores(app);
  expect(getLockState()).toMatchObject({
    status: 'locked',
    biometryType: null,
  });
});

describe('after a failed prompt at the launch', () => {
  beforeEach(async () => {
    await turnOnBiometricLock(app);
    biometrics.prompts.length = 0;
    biometrics.shouldFail = true;
    app = await relaunchStores(app);
  });

  it('accepts the passcode', () => {
    expect(getLockState().status).toBe('locked');
    getLockState().unlockWithPasscode(TEST_PASSCODE);
    expect(getLockState().status).toBe('unlocked');
  });

  it.each(['inactive', 'background'])(
    'does not prompt again after a moment in the %s state',
    async lifecycleState => {
      app.services.appLifecycle.setState(lifecycleState);
      app.services.appLifecycle.setState('active');
      await advanceClock(app, 0);
      expect(biometrics.prompts).toHaveLength(1);
    },
  );

  it('prompts again for the next lock', async () => {
    await suspendApp(app.services, 61_000);
    expect(biometrics.prompts).toHaveLength(2);
  });

  it('shows one prompt for two simultaneous requests', async () => {
    await Promise.all([
      getLockState().unlockWithBiometrics(),
      getLockState().unlockWithBiometrics(),
    ]);
    expect(biometrics.prompts).toHaveLength(2);
  });

  it('defers the prompt of a launch until the app is active', async () => {
    const services = relaunchFakeServices(app.services);
    services.appLifecycle.setState('inactive');
    app = await launchStores(services);
    expect(biometrics.prompts).toHaveLength(1);
    services.appLifecycle.setState('active');
    await advanceClock(app, 0);
    expect(biometrics.prompts).toHaveLength(2);
  });

  it('notices on resume that the sensor is no longer enrolled', async () => {
    biometrics.biometryType = null;
    await suspendApp(app.services, 1_000);
    expect(getLockState().biometryType).toBeNull();
  });

  it('ends the passcode wait with a successful prompt', async () => {
    submitWrongPasscodes(app, 5);
    biometrics.shouldFail = false;
    await getLockState().unlockWithBiometrics();
    expect(getLockState()).toMatchObject({
      status: 'unlocked',
      waitSeconds: 0,
    });
  });

  it('starts no reset when its prompt fails', async () => {
    await getLockState().startPasscodeReset();
    expect(getLockState().status).toBe('locked');
  });

  describe('during a passcode reset', () => {
    beforeEach(async () => {
      biometrics.shouldFail = false;
      await getLockState().startPasscodeReset();
      biometrics.shouldFail = true;
    });

    it('unlocks once the new passcode is saved', async () => {
      expect(getLockState().status).toBe('resetting');
      await getLockState().savePasscode(NEW_PASSCODE);
      expect(getLockState().status).toBe('unlocked');
    });

    it('locks on a cancel', () => {
      getLockState().cancelPasscodeReset();
      expect(getLockState().status).toBe('locked');
    });

    it('locks after 61 s in the background', async () => {
      await suspendApp(app.services, 61_000);
      expect(getLockState().status).toBe('locked');
    });
  });
});
