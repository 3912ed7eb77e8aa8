import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './advanceTimers';

/** Replaces the text of the input that has `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
