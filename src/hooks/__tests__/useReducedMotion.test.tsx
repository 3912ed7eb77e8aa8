import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { renderComponent } from '../../test-utils/renderComponent';
import { useReducedMotion } from '../useReducedMotion';

function MotionSetting() {
  return <Text>{useReducedMotion() ? 'reduced' : 'full'}</Text>;
}

it('follows a change of the system setting', () => {
  renderComponent(<MotionSetting />);
  expect(screen.getByText('full')).toBeOnTheScreen();
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([eventName]) => eventName === 'reduceMotionChanged',
  );
  act(() => listener(true));
  expect(screen.getByText('reduced')).toBeOnTheScreen();
});
