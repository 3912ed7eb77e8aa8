import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, flushUpdates } from '../../../test-utils/advanceTimers';
import { renderComponent } from '../../../test-utils/renderComponent';
import { ModalsHiddenContext } from '../AppModal';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

const onClose = jest.fn();
const onClosed = jest.fn();
const onSave = jest.fn();

function createSheet(sheetProps = {}) {
  return (
    <Sheet
      isVisible
      title="Squats"
      onClose={onClose}
      onClosed={onClosed}
      {...sheetProps}
    >
      <Button label="Save" onPress={onSave} />
    </Sheet>
  );
}

async function renderOpenSheet() {
  renderComponent(createSheet());
  await flushUpdates();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('Sheet', () => {
  it('mounts no content while closed', () => {
    renderComponent(createSheet({ isVisible: false }));
    expect(screen.queryByText('Save')).toBeNull();
  });

  it('mounts no content while modals are hidden', () => {
    renderComponent(
      <ModalsHiddenContext value>{createSheet()}</ModalsHiddenContext>,
    );
    expect(screen.queryByText('Save')).toBeNull();
  });

  it.each(['press', 'requestClose', 'accessibilityEscape'])(
    'asks to close on the backdrop event "%s"',
    async eventName => {
      await renderOpenSheet();
      fireEvent(screen.getByRole('button', { name: 'Close' }), eventName);
      expect(onClose).toHaveBeenCalledTimes(1);
    },
  );

  it('calls onClosed only after it has left the screen', async () => {
    await renderOpenSheet();
    screen.rerender(createSheet({ isVisible: false }));
    await advanceTimers(200);
    expect(onClosed).not.toHaveBeenCalled();
    await flushUpdates();
    expect(screen.queryByText('Squats')).toBeNull();
    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  it('keeps its last content while closing', async () => {
    await renderOpenSheet();
    screen.rerender(createSheet({ isVisible: false, title: '' }));
    expect(screen.getByRole('heading', { name: 'Squats' })).toBeOnTheScreen();
  });

  it('takes no touches while closing', async () => {
    await renderOpenSheet();
    screen.rerender(createSheet({ isVisible: false }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onSave).not.toHaveBeenCalled();
  });
});
