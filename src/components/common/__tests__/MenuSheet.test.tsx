import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { flushUpdates } from '../../../test-utils/advanceTimers';
import { renderComponent } from '../../../test-utils/renderComponent';
import { Button } from '../Button';
import { MenuSheet } from '../MenuSheet';

function ControlledMenu({ onEdit }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <MenuSheet
        title="Squats"
        items={[{ label: 'Edit', onPress: onEdit }]}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await flushUpdates();
  }
}

beforeEach(() => jest.useFakeTimers());

describe('MenuSheet', () => {
  it('runs the chosen action after the sheet has closed', async () => {
    const onEdit = jest.fn(() => screen.queryByText('Squats'));
    renderComponent(<ControlledMenu onEdit={onEdit} />);
    await pressButtons('Open', 'Edit');
    expect(onEdit).toHaveReturnedWith(null);
  });

  it('does not repeat the action on a later dismissal', async () => {
    const onEdit = jest.fn();
    renderComponent(<ControlledMenu onEdit={onEdit} />);
    await pressButtons('Open', 'Edit', 'Open', 'Close');
    expect(onEdit).toHaveBeenCalledTimes(1);
  });
});
