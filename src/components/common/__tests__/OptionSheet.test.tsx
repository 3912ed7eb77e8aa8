import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test-utils/renderComponent';
import { OptionSheet } from '../OptionSheet';

const OPTIONS = [
  { value: 0, label: 'Off' },
  { value: 30, label: '30 s' },
];

function renderOptionSheet() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  renderComponent(
    <OptionSheet
      isVisible
      title="Rest timer"
      options={OPTIONS}
      value={0}
      {...handlers}
    />,
  );
  return handlers;
}

beforeEach(() => jest.useFakeTimers());

describe('OptionSheet', () => {
  it('checks only the current option', () => {
    renderOptionSheet();
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Off',
    );
  });

  it('closes with the chosen value', () => {
    const { onChange, onClose } = renderOptionSheet();
    fireEvent.press(screen.getByRole('radio', { name: '30 s' }));
    expect(onChange).toHaveBeenCalledWith(30);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
