import { fireEvent, screen, within } from '@testing-library/react-native';
import { TAB_ROLE } from '../../components/common/tabRoles';
import { FROZEN_BACKUP } from '../../storage/__tests__/fixtures/frozenBackup';
import { advanceTimers } from '../../test-utils/advanceTimers';
import { pressControl, renderApp } from '../../test-utils/renderApp';

async function openBackupScreen() {
  const services = await renderApp();
  await pressControl('Settings', TAB_ROLE);
  await pressControl('Backup and export');
  return services;
}

async function pickFile(text: string) {
  const services = await openBackupScreen();
  services.fileTransfer.fileToPick = { text };
  await pressControl(/^Restore from a backup/);
  return services;
}

it('disables the CSV export before the first workout', async () => {
  await openBackupScreen();
  expect(
    screen.getByRole('button', { name: /^Export daily totals/ }),
  ).toBeDisabled();
});

it('shows what a picked backup holds', async () => {
  await pickFile(FROZEN_BACKUP);
  const overview = within(screen.getByTestId('backup-overview'));
  expect(overview.getByText('Saved on Feb 28, 2027')).toBeOnTheScreen();
  expect(overview.getByText('Feb 26, 2027 – Feb 28, 2027')).toBeOnTheScreen();
  expect(overview.getByText('142')).toBeOnTheScreen();
});

it('opens Home with the backup’s exercises after the confirmation', async () => {
  const { storage } = await pickFile(FROZEN_BACKUP);
  // Without a delay, `act` batches the restart's unmount away.
  storage.writeDelayMs = 50;
  fireEvent.press(screen.getByRole('button', { name: 'Replace my data' }));
  await advanceTimers(1_000);
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(screen.getByText('Squat, "deep"')).toBeOnTheScreen();
});

it('discards the confirmation when the trainee leaves', async () => {
  await pickFile(FROZEN_BACKUP);
  await pressControl('Back');
  await pressControl('Backup and export');
  expect(screen.getByRole('button', { name: 'Save a backup' })).toBeEnabled();
});

it('names the damaged line of a refused file', async () => {
  await pickFile(FROZEN_BACKUP.replace('"delta":23', '"delta":'));
  expect(screen.getByText('Line 6 of the file is damaged.')).toBeOnTheScreen();
});

it('saves the backup on a retry after a failure', async () => {
  const { fileTransfer } = await openBackupScreen();
  fileTransfer.shouldFail = true;
  await pressControl('Save a backup');
  expect(screen.getByText('Backup not saved')).toBeOnTheScreen();
  fileTransfer.shouldFail = false;
  await pressControl('Try again');
  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
});
