import type { WidgetSnapshot } from '../../src/domain/widgetSnapshot';
import type { BiometryType } from '../../src/services/Biometrics';
import type { PermissionStatus, Reminder } from '../../src/services/Reminders';
import type { BrowserClockState } from './BrowserClock';
import type { PreviewServices } from './createPreviewServices';
import { FAULT_SWITCHES } from './faultSwitches';

/** What the operating system keeps for the app. It lasts as long as the app's data. */
interface SystemState {
  clock: BrowserClockState;
  passcodeHash: string | null;
  permissionStatus: PermissionStatus;
  pendingReminders: Reminder[];
  deliveredReminders: Reminder[];
  widgetSnapshots: WidgetSnapshot[];
}

/** Simulated conditions. They end with the browser tab. */
interface ControlState {
  biometryType: BiometryType | null;
  fontScale: number;
  isExactAlarmAllowed: boolean;
  enabledFaultLabels: string[];
}

const STATE_KEY = 'tallybell/deviceState';

function getSystemState(services: PreviewServices): SystemState {
  const { clock, homeWidget, passcodeStorage, reminders } = services;
  return {
    clock: clock.getState(),
    passcodeHash: passcodeStorage.passcodeHash,
    permissionStatus: reminders.permissionStatus,
    pendingReminders: reminders.getPendingReminders(),
    deliveredReminders: reminders.getDeliveredReminders(),
    widgetSnapshots: homeWidget.snapshots.slice(-1),
  };
}

function restoreSystemState(
  services: PreviewServices,
  state: SystemState,
): void {
  const { clock, homeWidget, passcodeStorage, reminders } = services;
  clock.restoreState(state.clock);
  passcodeStorage.passcodeHash = state.passcodeHash;
  reminders.permissionStatus = state.permissionStatus;
  reminders.restoreReminders(state.pendingReminders, state.deliveredReminders);
  homeWidget.snapshots.push(...state.widgetSnapshots);
}

function getControlState(services: PreviewServices): ControlState {
  return {
    biometryType: services.biometrics.biometryType,
    fontScale: services.textSize.getFontScale(),
    isExactAlarmAllowed: services.reminders.isExactAlarmAllowed,
    enabledFaultLabels: FAULT_SWITCHES.filter(({ isEnabled }) =>
      isEnabled(services),
    ).map(({ label }) => label),
  };
}

function restoreControlState(
  services: PreviewServices,
  state: ControlState,
): void {
  services.biometrics.biometryType = state.biometryType;
  services.textSize.setFontScale(state.fontScale);
  services.reminders.isExactAlarmAllowed = state.isExactAlarmAllowed;
  for (const { label, setEnabled } of FAULT_SWITCHES) {
    setEnabled(services, state.enabledFaultLabels.includes(label));
  }
}

export function saveDeviceState(services: PreviewServices): void {
  localStorage.setItem(STATE_KEY, JSON.stringify(getSystemState(services)));
  sessionStorage.setItem(STATE_KEY, JSON.stringify(getControlState(services)));
}

export function restoreDeviceState(services: PreviewServices): void {
  const systemJson = localStorage.getItem(STATE_KEY);
  if (systemJson) {
    restoreSystemState(services, JSON.parse(systemJson) as SystemState);
  }
  const controlJson = sessionStorage.getItem(STATE_KEY);
  if (controlJson) {
    restoreControlState(services, JSON.parse(controlJson) as ControlState);
  }
}
