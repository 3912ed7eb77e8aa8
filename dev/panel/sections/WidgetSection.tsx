import type { ReactElement } from 'react';
import { Section } from '../controls/Section';
import { getThemeVariables, type ColorScheme } from '../getThemeVariables';
import type { ServicesProps } from '../useAppServices';
import { WidgetPreview } from '../WidgetPreview';

interface WidgetSectionProps extends ServicesProps {
  colorScheme: ColorScheme;
}

export function WidgetSection({
  services,
  colorScheme,
  onChange,
}: WidgetSectionProps): ReactElement {
  const snapshot = services.homeWidget.snapshots.at(-1);
  const entry = services.homeWidget.getVisibleEntry();

  function handleTap(): void {
    onChange(({ appLifecycle, homeWidget }) => {
      appLifecycle.setState('active');
      homeWidget.tapWidget();
    });
  }

  return (
    <Section title="Widget">
      {snapshot ? (
        <div className="widgets" style={getThemeVariables(colorScheme)}>
          <WidgetPreview
            size="small"
            snapshot={snapshot}
            entry={entry}
            onTap={handleTap}
          />
          <WidgetPreview
            size="medium"
            snapshot={snapshot}
            entry={entry}
            onTap={handleTap}
          />
        </div>
      ) : (
        <p className="hint">The app has not sent a snapshot.</p>
      )}
    </Section>
  );
}
