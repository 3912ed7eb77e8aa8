import type { ReactElement } from 'react';
import { Section } from '../controls/Section';
import { SegmentedControl } from '../controls/SegmentedControl';
import type { DeviceName } from '../devices';
import type { ColorScheme } from '../getThemeVariables';

export interface DisplayOptions {
  deviceName: DeviceName;
  isLandscape: boolean;
  colorScheme: ColorScheme;
}

interface DeviceSectionProps {
  display: DisplayOptions;
  onChange: (display: DisplayOptions) => void;
}

export function DeviceSection({
  display,
  onChange,
}: DeviceSectionProps): ReactElement {
  return (
    <Section title="Device">
      <SegmentedControl<DeviceName>
        label="Size"
        options={{
          Phone: 'phone',
          'Small phone': 'smallPhone',
          Tablet: 'tablet',
        }}
        value={display.deviceName}
        onChange={deviceName => onChange({ ...display, deviceName })}
      />
      <SegmentedControl
        label="Rotation"
        options={{ Portrait: false, Landscape: true }}
        value={display.isLandscape}
        onChange={isLandscape => onChange({ ...display, isLandscape })}
      />
      <SegmentedControl<ColorScheme>
        label="System theme"
        options={{ Dark: 'dark', Light: 'light' }}
        value={display.colorScheme}
        onChange={colorScheme => onChange({ ...display, colorScheme })}
      />
    </Section>
  );
}
