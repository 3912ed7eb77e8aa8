import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test-utils/renderComponent';
import { ConfirmDialog } from '../ConfirmDialog';

beforeEach(() => jest.useFakeTimers());

describe('ConfirmDialog', () => {
  it.each([
    ['Delete', 'onConfirm'],
    ['Cancel', 'onClose'],
  ])('"%s" calls only %s', (name, expectedCall) => {
    const calls = [];
    renderComponent(
      <ConfirmDialog
        isVisible
        title="Delete all data?"
        message="This cannot be undone."
        confirmLabel="Delete"
        onConfirm={() => calls.push('onConfirm')}
        onClose={() => calls.push('onClose')}
      />,
    );
    fireEvent.press(screen.getByRole('button', { name }));
    expect(calls).toEqual([expectedCall]);
  });
});
