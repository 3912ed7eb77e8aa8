import { render } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { DeviceGradientView } from '../DeviceGradientView';

jest.mock('react-native-linear-gradient', () => jest.fn(() => null));

it('renders a childless background that takes no touches', () => {
  render(<DeviceGradientView colors={['red', 'blue']} angle={135} />);

  expect(LinearGradient.mock.lastCall[0]).toEqual({
    colors: ['red', 'blue'],
    useAngle: true,
    angle: 135,
    pointerEvents: 'none',
    style: StyleSheet.absoluteFill,
  });
});
