import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './advanceTimers';

export async function enterPasscode(digits: string): Promise<void> {
  for (const digit of digits) {
    fireEvent.press(screen.getByRole('button', { name: digit }));
  }
  await flushUpdates();
}
