import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test-utils/renderComponent';
import { SwitchRow } from '../SwitchRow';

describe('SwitchRow', () => {
  it.each([
    [true, false],
    [false, true],
  ])('changes from %s to %s', (isOn, expectedValue) => {
    const onChange = jest.fn();
    renderComponent(
      <SwitchRow label="Sound" isOn={isOn} onChange={onChange} />,
    );
    fireEvent.press(
      screen.getByRole('switch', { name: 'Sound', checked: isOn }),
    );
    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});
