import { renderHook } from '@testing-library/react-native';
import { useTimeout } from '../useTimeout';

/** Renders a 100 ms timeout, of which 60 ms have elapsed. */
function renderPendingTimeout() {
  const initialProps = { onTimeout: jest.fn(), delayMs: 100, resetKey: 1 };
  const { rerender, unmount } = renderHook(
    props => useTimeout(props.onTimeout, props.delayMs, props.resetKey),
    { initialProps },
  );
  jest.advanceTimersByTime(60);
  return {
    onTimeout: initialProps.onTimeout,
    updateProps: props => rerender({ ...initialProps, ...props }),
    unmount,
  };
}

beforeEach(() => jest.useFakeTimers());

describe('useTimeout', () => {
  it('calls the latest callback at the original deadline', () => {
    const onTimeout = jest.fn();
    renderPendingTimeout().updateProps({ onTimeout });
    jest.advanceTimersByTime(40);
    expect(onTimeout).toHaveBeenCalledTimes(1);
  });

  it('restarts when resetKey changes', () => {
    const { onTimeout, updateProps } = renderPendingTimeout();
    updateProps({ resetKey: 2 });
    jest.advanceTimersByTime(99);
    expect(onTimeout).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(onTimeout).toHaveBeenCalledTimes(1);
  });

  it('cancels when delayMs becomes null', () => {
    const { onTimeout, updateProps } = renderPendingTimeout();
    updateProps({ delayMs: null });
    jest.advanceTimersByTime(1_000);
    expect(onTimeout).not.toHaveBeenCalled();
  });

  it('cancels on unmount', () => {
    const { onTimeout, unmount } = renderPendingTimeout();
    unmount();
    jest.advanceTimersByTime(1_000);
    expect(onTimeout).not.toHaveBeenCalled();
  });
});
