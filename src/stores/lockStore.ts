import { createStore, type StoreApi } from 'zustand/vanilla';
import { shouldLockOnResume } from '../domain/lock';
import {
  createPasscodeHash,
  matchesPasscodeHash,
  SALT_BYTE_COUNT,
} from '../domain/passcodeHash';
import type { LifecycleState } from '../services/AppLifecycle';
import type { CoreStores } from './createCoreStores';
import { createLockoutTracker } from './lockoutTracker';
import type { LockState } from './lockState';
import type { StoreContext } from './storeContext';

export type LockStore = StoreApi<LockState>;

export function createLockStore(
  context: StoreContext,
  { clockStore, feedbackPlayer, settingsStore }: CoreStores,
): LockStore {
  const { services, i18n, toastStore, wasUnlocked, addCleanup } = context;
  const { appLifecycle, biometrics, clock, passcodeStorage } = services;
  const { updateSettings } = settingsStore.getState();
  let passcodeHash: string | null = null;
  let backgroundedAt: number | null = null;
  let shouldLockOnLoad = !wasUnlocked;
  /** The current lock has not shown its one automatic biometric prompt yet. */
  let isPromptDue = false;
  let isPromptVisible = false;
  let isDisposed = false;

  const store = createStore<LockState>((set, get) => ({
    status: 'loading',
    isLockOn: false,
    isPasscodeMissing: false,
    biometryType: null,
    failureCount: 0,
    waitSeconds: 0,
    loadLock,
    verifyPasscode,
    unlockWithPasscode: passcode => {
      const isAccepted = verifyPasscode(passcode);
      if (isAccepted) {
        unlockApp();
      }
      return isAccepted;
    },
    unlockWithBiometrics: async () => {
      if (await verifyBiometrics()) {
        unlockApp();
      }
    },
    startPasscodeReset: async () => {
      if (await verifyBiometrics()) {
        set({ status: 'resetting' });
      }
    },
    cancelPasscodeReset: () => set({ status: 'locked' }),
    savePasscode: async passcode => {
      const salt = services.secureRandom.getRandomBytes(SALT_BYTE_COUNT);
      const nextHash = createPasscodeHash(passcode, salt);
      await passcodeStorage.writePasscodeHash(nextHash);
      applyPasscodeHash(nextHash);
      const { status } = get();
      if (status === 'resetting' || status === 'unlocked') {
        unlockApp();
      }
    },
    turnOffLock: async () => {
      await passcodeStorage.removePasscodeHash();
      applyPasscodeHash(null);
      unlockApp();
    },
    setBiometricsEnabled: async isEnabled => {
      if (!isEnabled || (await showBiometricPrompt())) {
        updateSettings({ biometrics: isEnabled });
      }
    },
  }));
  const lockoutTracker = createLockoutTracker(
    context,
    clockStore,
    store.setState,
  );

  async function loadLock(): Promise<void> {
    const [hashResult] = await Promise.allSettled([
      passcodeStorage.readPasscodeHash(),
      loadBiometryType(),
    ]);
    const { status } = store.getState();
    if (isDisposed || (status !== 'loading' && status !== 'readFailed')) {
      return;
    }
    if (hashResult.status === 'rejected') {
      store.setState({ status: 'readFailed' });
      return;
    }
    const wasLockOn = settingsStore.getState().settings.lockOn;
    applyPasscodeHash(hashResult.value);
    if (passcodeHash === null && wasLockOn) {
      store.setState({ isPasscodeMissing: true });
      toastStore.getState().showToast(i18n.t('lock.passcodeMissing'));
    }
    if (passcodeHash !== null && shouldLockOnLoad) {
      lockApp();
      showDuePrompt();
    } else {
      unlockApp();
    }
  }

  async function loadBiometryType(): Promise<void> {
    // A sensor that cannot be queried counts as unavailable.
    const biometryType = await biometrics.getBiometryType().catch(() => null);
    store.setState({ biometryType });
  }

  /** Makes the state, the settings and the app switcher cover follow the keychain. */
  function applyPasscodeHash(nextHash: string | null): void {
    if (isDisposed) {
      return;
    }
    passcodeHash = nextHash;
    const isLockOn = nextHash !== null;
    services.appSwitcherCover.setCoverEnabled(isLockOn);
    if (settingsStore.getState().settings.lockOn !== isLockOn) {
      updateSettings({ lockOn: isLockOn, biometrics: false });
    }
    store.setState({ isLockOn, isPasscodeMissing: false });
  }

  function lockApp(): void {
    isPromptDue = true;
    store.setState({ status: 'locked' });
  }

  function unlockApp(): void {
    const isCovered = passcodeHash !== null && backgroundedAt !== null;
    store.setState({ status: isCovered ? 'covered' : 'unlocked' });
  }

  function verifyPasscode(passcode: string): boolean {
    if (passcodeHash === null || lockoutTracker.isWaiting()) {
      return false;
    }
    if (matchesPasscodeHash(passcode, passcodeHash)) {
      lockoutTracker.resetLockout();
      return true;
    }
    lockoutTracker.recordFailure();
    feedbackPlayer.playFeedback('error');
    return false;
  }

  /** The wait does not apply: the system limits biometric attempts itself. */
  async function verifyBiometrics(): Promise<boolean> {
    const { status, biometryType } = store.getState();
    const isVerified =
      status === 'locked' &&
      biometryType !== null &&
      settingsStore.getState().settings.biometrics &&
      (await showBiometricPrompt());
    if (isVerified) {
      lockoutTracker.resetLockout();
    }
    return isVerified;
  }

  async function showBiometricPrompt(): Promise<boolean> {
    if (isPromptVisible || isDisposed) {
      return false;
    }
    isPromptVisible = true;
    const isAuthenticated = await biometrics.authenticateUser({
      message: i18n.t('lock.biometrics.prompt'),
      cancelLabel: i18n.t('common.cancel'),
    });
    isPromptVisible = false;
    return isAuthenticated && !isDisposed;
  }

  /** The system refuses a prompt from an app that is not active. */
  function showDuePrompt(): void {
    if (isPromptDue && appLifecycle.getState() === 'active') {
      isPromptDue = false;
      void store.getState().unlockWithBiometrics();
    }
  }

  function handleResume(backgroundDurationMs: number): void {
    const isTimedOut = shouldLockOnResume(backgroundDurationMs);
    backgroundedAt = null;
    shouldLockOnLoad ||= isTimedOut;
    if (isTimedOut && passcodeHash !== null) {
      lockApp();
    } else if (store.getState().status === 'covered') {
      unlockApp();
    }
  }

  // `inactive` neither starts nor ends the timeout: a biometric prompt causes it too.
  function handleLifecycleState(lifecycleState: LifecycleState): void {
    const { status, isLockOn } = store.getState();
    if (lifecycleState === 'background') {
      backgroundedAt ??= clock.getNow();
      if (status === 'unlocked' && isLockOn) {
        store.setState({ status: 'covered' });
      }
    } else if (lifecycleState === 'active') {
      if (backgroundedAt !== null) {
        handleResume(clock.getNow() - backgroundedAt);
      }
      if (status === 'readFailed') {
        // iOS can launch the app while the device, and so the keychain item, is locked.
        void loadLock();
      } else {
        void loadBiometryType().then(showDuePrompt);
      }
    }
  }

  if (appLifecycle.getState() === 'background') {
    backgroundedAt = clock.getNow();
  }
  addCleanup(appLifecycle.subscribe(handleLifecycleState));
  addCleanup(() => {
    isDisposed = true;
  });
  void loadLock();
  return store;
}
