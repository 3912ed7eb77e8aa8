import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test-utils/renderComponent';
import { ProgressBar } from '../ProgressBar';
import { ProgressRing } from '../ProgressRing';
import { SegmentedBar } from '../SegmentedBar';

beforeEach(() => jest.useFakeTimers());

it.each([
  [0.29, 29],
  [0.57, 57],
  [0.999, 99],
  [-1, 0],
  [NaN, 0],
  [Infinity, 100],
])('ProgressBar reports a fraction of %d as %d', (fraction, expectedValue) => {
  renderComponent(<ProgressBar label="Goal" fraction={fraction} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: expectedValue,
  });
});

it('SegmentedBar reports the mean of its clamped segments', () => {
  renderComponent(
    <SegmentedBar label="Goal" segments={[{ fraction: 2 }, { fraction: 0 }]} />,
  );
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

it('ProgressRing draws only its track for NaN', () => {
  renderComponent(<ProgressRing fraction={NaN} size={72} strokeWidth={7} />);
  expect(screen.root.findAllByType('RNSVGPath')).toHaveLength(1);
});
