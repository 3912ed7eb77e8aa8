import type { ReactElement } from 'react';

interface ReadoutProps {
  label: string;
  /** An empty text shows as a dash. */
  text: string;
}

export function Readout({ label, text }: ReadoutProps): ReactElement {
  return (
    <div className="field">
      <span>{label}</span>
      <div className="readout" title={text}>
        {text || '–'}
      </div>
    </div>
  );
}
