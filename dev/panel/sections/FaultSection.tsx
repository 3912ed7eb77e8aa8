import type { ReactElement } from 'react';
import { FAULT_SWITCHES } from '../../browser/faultSwitches';
import { Section } from '../controls/Section';
import { Toggle } from '../controls/Toggle';
import type { ServicesProps } from '../useAppServices';

export function FaultSection({
  services,
  onChange,
}: ServicesProps): ReactElement {
  return (
    <Section title="Failures">
      <div className="toggle-grid">
        {FAULT_SWITCHES.map(faultSwitch => (
          <Toggle
            key={faultSwitch.label}
            label={faultSwitch.label}
            isEnabled={faultSwitch.isEnabled(services)}
            onChange={isEnabled =>
              onChange(() => faultSwitch.setEnabled(services, isEnabled))
            }
          />
        ))}
      </div>
    </Section>
  );
}
