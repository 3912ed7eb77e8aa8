import { useRef, useState, type ReactElement } from 'react';
import { AppSection } from './sections/AppSection';
import { ClockSection } from './sections/ClockSection';
import { DeviceSection, type DisplayOptions } from './sections/DeviceSection';
import { FaultSection } from './sections/FaultSection';
import { OutputSection } from './sections/OutputSection';
import { ReminderSection } from './sections/ReminderSection';
import { SystemSection } from './sections/SystemSection';
import { WidgetSection } from './sections/WidgetSection';
import { DeviceFrame } from './DeviceFrame';
import { getDeviceScreen } from './devices';
import { formatClockTime } from './formatClockTime';
import { getThemeVariables } from './getThemeVariables';
import { useAppServices } from './useAppServices';

interface FramedPreviewProps {
  appUrl: string;
}

export function FramedPreview({ appUrl }: FramedPreviewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [services, changeServices] = useAppServices(iframeRef);
  const [display, setDisplay] = useState<DisplayOptions>({
    deviceName: 'phone',
    isLandscape: false,
    colorScheme: 'dark',
  });
  const isInBackground = services?.appLifecycle.getState() === 'background';

  function handleLaunch(parameters: Record<string, string>): void {
    const query = new URLSearchParams({ frame: 'off', ...parameters });
    iframeRef.current?.contentWindow?.location.replace(`?${query}`);
  }

  function handleToggleBackground(): void {
    changeServices(({ appLifecycle }) =>
      appLifecycle.setState(isInBackground ? 'active' : 'background'),
    );
  }

  return (
    <div className="preview" style={getThemeVariables('dark')}>
      <DeviceFrame
        appUrl={appUrl}
        iframeRef={iframeRef}
        screen={getDeviceScreen(display.deviceName, display.isLandscape)}
        colorScheme={display.colorScheme}
        timeText={services ? formatClockTime(services.clock) : ''}
        isInBackground={isInBackground}
        onResume={handleToggleBackground}
      />
      <aside className="panel" aria-label="Preview controls">
        <header>
          <p className="panel-eyebrow">Tallybell</p>
          <h1>Preview</h1>
        </header>
        <div className="panel-sections">
          <AppSection
            isInBackground={isInBackground}
            onLaunch={handleLaunch}
            onToggleBackground={handleToggleBackground}
          />
          <DeviceSection display={display} onChange={setDisplay} />
          {services && (
            <>
              <ClockSection services={services} onChange={changeServices} />
              <SystemSection services={services} onChange={changeServices} />
              <WidgetSection
                services={services}
                colorScheme={display.colorScheme}
                onChange={changeServices}
              />
              <OutputSection services={services} />
              <ReminderSection services={services} onChange={changeServices} />
              <FaultSection services={services} onChange={changeServices} />
            </>
          )}
        </div>
      </aside>
    </div>
  );
}
