import type { ReactElement } from 'react';
import type { GradientViewProps } from '../../src/services/GradientView';

export function BrowserGradientView({
  colors,
  angle,
}: GradientViewProps): ReactElement {
  const backgroundImage = `linear-gradient(${angle}deg, ${colors.join(', ')})`;
  return <div className="gradient-view" style={{ backgroundImage }} />;
}
