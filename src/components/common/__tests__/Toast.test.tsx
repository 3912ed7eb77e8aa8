import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTimers } from '../../../test-utils/advanceTimers';
import { renderComponent } from '../../../test-utils/renderComponent';
import { Toast } from '../Toast';

beforeEach(() => jest.useFakeTimers());

describe('Toast', () => {
  it('is dismissed after exactly 3,000 ms', async () => {
    const onDismiss = jest.fn();
    renderComponent(<Toast message="Saved" onDismiss={onDismiss} />);
    await advanceTimers(2999);
    expect(onDismiss).not.toHaveBeenCalled();
    await advanceTimers(1);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('keeps its timeout when onDismiss changes', async () => {
    const onDismiss = jest.fn();
    renderComponent(<Toast message="Saved" onDismiss={jest.fn()} />);
    await advanceTimers(2000);
    screen.rerender(<Toast message="Saved" onDismiss={onDismiss} />);
    await advanceTimers(1000);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('announces its message', () => {
    renderComponent(<Toast message="Medal earned" onDismiss={jest.fn()} />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Medal earned',
    );
  });

  it('is dismissed before its action runs', () => {
    const calls = [];
    renderComponent(
      <Toast
        message="Removed"
        action={{ label: 'Undo', onPress: () => calls.push('undo') }}
        onDismiss={() => calls.push('dismiss')}
      />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect(calls).toEqual(['dismiss', 'undo']);
  });
});
