import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test-utils/renderComponent';
import { SegmentedControl } from '../SegmentedControl';

const OPTIONS = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
];

function renderControl() {
  const onChange = jest.fn();
  renderComponent(
    <SegmentedControl
      label="Range"
      options={OPTIONS}
      value={7}
      onChange={onChange}
    />,
  );
  return onChange;
}

describe('SegmentedControl', () => {
  it('checks only the segment of its value', () => {
    renderControl();
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      '7 days',
    );
  });

  it('reports the value of a pressed segment', () => {
    const onChange = renderControl();
    fireEvent.press(screen.getByRole('radio', { name: 'Today' }));
    expect(onChange).toHaveBeenCalledWith(1);
  });
});
