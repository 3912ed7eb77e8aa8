import type { ReactElement } from 'react';
import type { BiometryType } from '../../../src/services/Biometrics';
import type { PermissionStatus } from '../../../src/services/Reminders';
import { Section } from '../controls/Section';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Toggle } from '../controls/Toggle';
import type { ServicesProps } from '../useAppServices';

export function SystemSection({
  services,
  onChange,
}: ServicesProps): ReactElement {
  return (
    <Section title="System settings">
      <SegmentedControl
        label="Text size"
        options={{ '100%': 1, '150%': 1.5, '200%': 2 }}
        value={services.textSize.getFontScale()}
        onChange={fontScale =>
          onChange(({ textSize }) => textSize.setFontScale(fontScale))
        }
      />
      <SegmentedControl<BiometryType | null>
        label="Sensor"
        options={{
          Face: 'faceId',
          Touch: 'touchId',
          Other: 'generic',
          None: null,
        }}
        value={services.biometrics.biometryType}
        onChange={biometryType =>
          onChange(({ biometrics }) => {
            biometrics.biometryType = biometryType;
          })
        }
      />
      <SegmentedControl<PermissionStatus>
        label="Notifications"
        options={{ Ask: 'notDetermined', Allow: 'granted', Deny: 'denied' }}
        value={services.reminders.permissionStatus}
        onChange={permissionStatus =>
          onChange(({ reminders }) => {
            reminders.permissionStatus = permissionStatus;
          })
        }
      />
      <Toggle
        label="Exact alarms"
        isEnabled={services.reminders.isExactAlarmAllowed}
        onChange={isAllowed =>
          onChange(({ reminders }) => {
            reminders.isExactAlarmAllowed = isAllowed;
          })
        }
      />
    </Section>
  );
}
