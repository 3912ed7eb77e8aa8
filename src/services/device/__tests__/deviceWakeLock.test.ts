import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { createDeviceWakeLock } from '../deviceWakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, 1, 0],
  [false, 0, 1],
])(
  'maps setKeepAwake(%p) to one native call',
  (isEnabled, activateCount, deactivateCount) => {
    createDeviceWakeLock().setKeepAwake(isEnabled);

    expect(activateKeepAwake).toHaveBeenCalledTimes(activateCount);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(deactivateCount);
  },
);
