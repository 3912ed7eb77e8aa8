import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores } from './createCoreStores';
import { createSerialTask } from './createSerialTask';
import {
  listExpectedReminders,
  subscribeToReminderInputs,
} from './reminderInputs';
import { createReminderScheduler } from './reminderScheduler';
import type { StoreContext } from './storeContext';
import { subscribeToValue } from './subscribeToValue';

/** Keeps the pending notifications in line with `reminderOn` and `reminderHour` in the settings. */
interface ReminderState {
  /** False when Android may deliver a reminder up to an hour late. */
  canScheduleExactly: boolean;
  /** The last synchronization failed. The next resume or launch retries it. */
  hasSyncError: boolean;
  requestSync: () => void;
  openAlarmSettings: () => void;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(
  context: StoreContext,
  coreStores: CoreStores,
): ReminderStore {
  const { services, i18n, toastStore } = context;
  const { appLifecycle, reminders } = services;
  const { settingsStore } = coreStores;
  const scheduler = createReminderScheduler(services);
  const requestSync = createSerialTask(context, syncReminders);
  // A restore restarts the app, and can turn the reminder on before any prompt on this device.
  let shouldRequestPermission = context.wasUnlocked;

  const store = createStore<ReminderState>(() => ({
    canScheduleExactly: true,
    hasSyncError: false,
    requestSync,
    openAlarmSettings: () =>
      void reminders.openAlarmSettings().catch(showOpenSettingsError),
  }));

  function isReminderOn(): boolean {
    return settingsStore.getState().settings.reminderOn;
  }

  function showOpenSettingsError(): void {
    toastStore.getState().showToast(i18n.t('reminder.openSettingsFailed'));
  }

  async function obtainPermission(): Promise<boolean> {
    // Android reports `denied` before its first prompt, so the status cannot decide whether to ask.
    if (!shouldRequestPermission) {
      const status = await reminders.getPermissionStatus();
      if (status !== 'notDetermined') {
        return status === 'granted';
      }
    }
    const status = await reminders.requestPermission();
    shouldRequestPermission = false;
    return status === 'granted';
  }

  function handlePermissionDenied(): void {
    settingsStore.getState().updateSettings({ reminderOn: false });
    toastStore.getState().showToast(i18n.t('reminder.permissionDenied'), {
      label: i18n.t('reminder.openSettings'),
      onPress: () =>
        void reminders.openNotificationSettings().catch(showOpenSettingsError),
    });
  }

  async function checkPermissions(signal: AbortSignal): Promise<void> {
    const isGranted = await obtainPermission();
    if (signal.aborted || !isReminderOn()) {
      return;
    }
    if (!isGranted) {
      handlePermissionDenied();
      return;
    }
    const canScheduleExactly = await reminders.canScheduleExactly();
    if (canScheduleExactly !== store.getState().canScheduleExactly) {
      // A pending reminder keeps the alarm type with which it was scheduled.
      scheduler.clearCache();
      store.setState({ canScheduleExactly });
    }
  }

  async function syncReminders(signal: AbortSignal): Promise<void> {
    try {
      if (isReminderOn()) {
        await checkPermissions(signal);
      }
      await scheduler.reconcileReminders(
        listExpectedReminders(context, coreStores),
        signal,
      );
      store.setState({ hasSyncError: false });
    } catch {
      store.setState({ hasSyncError: true });
    }
  }

  subscribeToValue(
    settingsStore,
    state => state.settings.reminderOn,
    reminderOn => {
      shouldRequestPermission = reminderOn;
    },
  );
  subscribeToReminderInputs(context, coreStores, requestSync);
  context.addCleanup(
    appLifecycle.subscribe(lifecycleState => {
      if (lifecycleState === 'active') {
        requestSync();
      }
    }),
  );
  // With the reminder off, this cancels what Delete all or a restore left pending.
  requestSync();
  return store;
}
