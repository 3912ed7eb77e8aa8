import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { TOUCH_EFFECT_IDS } from '../../../domain/unlockableIds';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { TouchEffectThumbnail } from '../TouchEffectThumbnail';

it.each(TOUCH_EFFECT_IDS)('draws at least 3 paths for %s', effectId => {
  render(<TouchEffectThumbnail effectId={effectId} size={64} />);

  expect(screen.UNSAFE_getAllByType(Path).length).toBeGreaterThanOrEqual(3);
});

it.each([
  ['dark', '#A5DBA1'],
  ['light', '#2F7D3D'],
])('draws the ripple in the %s theme with %s', (preference, expectedColor) => {
  render(
    <ThemeProvider preference={preference}>
      <TouchEffectThumbnail effectId="ripple" size={64} />
    </ThemeProvider>,
  );

  expect(screen.UNSAFE_getAllByType(Path)[0].props.stroke).toBe(expectedColor);
});
