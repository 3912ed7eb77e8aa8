import HapticFeedback from 'react-native-haptic-feedback';
import { createDeviceHaptics } from '../deviceHaptics';

jest.mock('react-native-haptic-feedback', () => ({
  trigger: jest.fn(),
  triggerPattern: jest.fn(),
}));

const EXPECTED_OPTIONS = { ignoreAndroidSystemSettings: true };

beforeEach(() => jest.clearAllMocks());

it.each([
  ['rep', 'impactMedium'],
  ['addFive', 'impactHeavy'],
  ['remove', 'impactLight'],
  ['set', 'notificationSuccess'],
  ['restEnd', 'notificationWarning'],
  ['error', 'notificationError'],
])('triggers %s as %s, also in silent mode', (kind, expectedType) => {
  createDeviceHaptics().triggerHaptic(kind);

  expect(HapticFeedback.trigger.mock.calls).toEqual([
    [expectedType, EXPECTED_OPTIONS],
  ]);
});

it('triggers a goal as a pattern of three events', () => {
  createDeviceHaptics().triggerHaptic('goal');

  expect(HapticFeedback.trigger).not.toHaveBeenCalled();
  expect(HapticFeedback.triggerPattern.mock.calls).toMatchObject([
    [
      [{ time: 0 }, { time: 110 }, { time: 220, duration: 250 }],
      EXPECTED_OPTIONS,
    ],
  ]);
});
