import type { ReactElement } from 'react';
import { SCENARIO_NAMES } from '../../scenarios/loadScenario';
import { Section } from '../controls/Section';

interface AppSectionProps {
  isInBackground: boolean;
  onLaunch: (parameters: Record<string, string>) => void;
  onToggleBackground: () => void;
}

export function AppSection({
  isInBackground,
  onLaunch,
  onToggleBackground,
}: AppSectionProps): ReactElement {
  return (
    <Section title="App">
      <div className="buttons">
        <button type="button" className="primary" onClick={onToggleBackground}>
          {isInBackground ? 'Resume' : 'Background'}
        </button>
        <button type="button" onClick={() => onLaunch({})}>
          Relaunch
        </button>
      </div>
      <p className="hint">Replace all data with a scenario</p>
      <div className="buttons">
        <button type="button" onClick={() => onLaunch({ reset: '' })}>
          fresh install
        </button>
        {SCENARIO_NAMES.map(scenario => (
          <button
            key={scenario}
            type="button"
            onClick={() => onLaunch({ scenario })}
          >
            {scenario}
          </button>
        ))}
      </div>
    </Section>
  );
}
