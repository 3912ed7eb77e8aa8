import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { advanceTimers } from '../../../test-utils/advanceTimers';
import { renderComponent } from '../../../test-utils/renderComponent';
import { Stepper } from '../Stepper';

function ControlledStepper({ initialValue }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Stepper label="Reps" value={value} min={1} max={300} onChange={setValue} />
  );
}

function renderStepper(initialValue) {
  renderComponent(<ControlledStepper initialValue={initialValue} />);
}

const getButton = name => screen.getByRole('button', { name });
const getInput = () => screen.getByLabelText('Enter Reps');
const getAdjustable = () => screen.getByRole('adjustable', { name: 'Reps' });

beforeEach(() => jest.useFakeTimers());

describe('Stepper', () => {
  it.each([
    ['Increase Reps', 20, 21],
    ['Decrease Reps', 20, 19],
    ['Increase Reps', 300, 300],
    ['Decrease Reps', 1, 1],
  ])('"%s" takes %d to %d', (name, initialValue, expectedValue) => {
    renderStepper(initialValue);
    fireEvent.press(getButton(name));
    expect(getInput()).toHaveDisplayValue(String(expectedValue));
  });

  it('repeats from the long press until the release', async () => {
    renderStepper(20);
    fireEvent(getButton('Increase Reps'), 'longPress');
    await advanceTimers(800);
    fireEvent(getButton('Increase Reps'), 'pressOut');
    await advanceTimers(800);
    expect(getInput()).toHaveDisplayValue('31');
  });

  it('stops repeating at the limit without a release', async () => {
    renderStepper(298);
    fireEvent(getButton('Increase Reps'), 'longPress');
    await advanceTimers(400);
    fireEvent.press(getButton('Decrease Reps'));
    await advanceTimers(400);
    expect(getInput()).toHaveDisplayValue('299');
  });

  it.each([
    ['45', 45],
    ['４５', 45],
    ['301', 300],
    ['0', 1],
    ['1.5', 20],
    ['-3', 20],
    ['abc', 20],
  ])(
    'reports the typed text "%s" as %d before any blur',
    (text, expectedValue) => {
      renderStepper(20);
      fireEvent.changeText(getInput(), text);
      expect(getAdjustable()).toHaveAccessibilityValue({ now: expectedValue });
    },
  );

  it('returns to the initial value when the field is emptied', () => {
    renderStepper(20);
    fireEvent.changeText(getInput(), '2');
    fireEvent.changeText(getInput(), '');
    expect(getInput()).toHaveDisplayValue('');
    expect(getAdjustable()).toHaveAccessibilityValue({ now: 20 });
  });

  it('shows the clamped value after a blur', () => {
    renderStepper(20);
    fireEvent.changeText(getInput(), '0');
    fireEvent(getInput(), 'blur');
    expect(getInput()).toHaveDisplayValue('1');
  });

  it('steps from a typed value', () => {
    renderStepper(20);
    fireEvent.changeText(getInput(), '45');
    fireEvent.press(getButton('Increase Reps'));
    expect(getInput()).toHaveDisplayValue('46');
  });

  it.each([
    ['increment', 20, 21],
    ['decrement', 20, 19],
    ['increment', 300, 300],
  ])(
    'the screen reader action "%s" takes %d to %d',
    (actionName, initialValue, expectedValue) => {
      renderStepper(initialValue);
      fireEvent(getAdjustable(), 'accessibilityAction', {
        nativeEvent: { actionName },
      });
      expect(getAdjustable()).toHaveAccessibilityValue({ now: expectedValue });
    },
  );
});
