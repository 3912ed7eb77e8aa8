import type { PreviewServices } from './createPreviewServices';

interface FaultSwitch {
  label: string;
  isEnabled: (services: PreviewServices) => boolean;
  setEnabled: (services: PreviewServices, isEnabled: boolean) => void;
}

type FailingServiceName =
  | 'ads'
  | 'biometrics'
  | 'fileTransfer'
  | 'imageSharing'
  | 'passcodeStorage'
  | 'reminders'
  | 'soundPlayer';

const SLOW_WRITE_DELAY_MS = 500;

function createFailureSwitch(
  label: string,
  serviceName: FailingServiceName,
): FaultSwitch {
  return {
    label,
    isEnabled: services => services[serviceName].shouldFail,
    setEnabled: (services, isEnabled) => {
      services[serviceName].shouldFail = isEnabled;
    },
  };
}

function createStorageSwitch(
  label: string,
  flagName: 'shouldFailReads' | 'shouldFailWrites',
): FaultSwitch {
  return {
    label,
    isEnabled: ({ storage }) => storage[flagName],
    setEnabled: ({ storage }, isEnabled) => {
      storage[flagName] = isEnabled;
    },
  };
}

const SLOW_WRITE_SWITCH: FaultSwitch = {
  label: 'Slow writes',
  isEnabled: ({ storage }) => storage.writeDelayMs > 0,
  setEnabled: ({ storage }, isEnabled) => {
    storage.writeDelayMs = isEnabled ? SLOW_WRITE_DELAY_MS : 0;
  },
};

/** The faults that the control panel offers, and that a relaunch keeps. */
export const FAULT_SWITCHES: FaultSwitch[] = [
  createStorageSwitch('Storage reads', 'shouldFailReads'),
  createStorageSwitch('Storage writes', 'shouldFailWrites'),
  SLOW_WRITE_SWITCH,
  createFailureSwitch('Ad', 'ads'),
  createFailureSwitch('Share', 'imageSharing'),
  createFailureSwitch('Files', 'fileTransfer'),
  createFailureSwitch('Keychain', 'passcodeStorage'),
  createFailureSwitch('Biometrics', 'biometrics'),
  createFailureSwitch('Reminders', 'reminders'),
  createFailureSwitch('Sound loading', 'soundPlayer'),
];
