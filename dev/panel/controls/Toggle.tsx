import type { ReactElement } from 'react';

interface ToggleProps {
  label: string;
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

export function Toggle({
  label,
  isEnabled,
  onChange,
}: ToggleProps): ReactElement {
  return (
    <label className="field">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        className="toggle"
        checked={isEnabled}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
