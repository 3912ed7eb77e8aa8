import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderComponent } from '../../test-utils/renderComponent';
import { resizeWindow } from '../../test-utils/resizeWindow';
import { useLayout } from '../useLayout';

function PaneCount() {
  return <Text>{useLayout().isTwoPane ? 'two panes' : 'one pane'}</Text>;
}

it.each([
  [390, 844, 'one pane'],
  [932, 430, 'one pane'],
  [719, 1000, 'one pane'],
  [720, 499, 'one pane'],
  [720, 500, 'two panes'],
])('a window of %d×%d has %s', (width, height, expectedText) => {
  renderComponent(<PaneCount />);
  resizeWindow({ width, height });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
