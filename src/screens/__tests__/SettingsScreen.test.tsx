import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TAB_ROLE } from '../../components/common/tabRoles';
import { pressControl, renderApp } from '../../test-utils/renderApp';

async function openSettings() {
  const services = await renderApp();
  await pressControl('Settings', TAB_ROLE);
  return services;
}

function readSettings({ storage }) {
  return JSON.parse(storage.data.primary.get('v1/settings'));
}

it.each([
  ['Sound', { sound: false }],
  ['Haptics', { haptics: false }],
  ['Evening reminder', { reminderOn: true }],
])('stores the %s switch', async (name, expectedSettings) => {
  const services = await openSettings();
  await pressControl(name, 'switch');
  expect(readSettings(services)).toMatchObject(expectedSettings);
});

it.each([
  [/^Count with/, 'Single touch', { countGesture: 'singleTouch' }],
  [/^Rest timer/, '90 s', { restTimerSeconds: 90 }],
  [/^Theme/, 'Light', { theme: 'light' }],
])(
  'stores the option of the row %s',
  async (rowName, optionName, expectedSettings) => {
    const services = await openSettings();
    await pressControl(rowName);
    await pressControl(optionName, 'radio');
    expect(readSettings(services)).toMatchObject(expectedSettings);
  },
);

it('mentions Silent Mode on iOS only', async () => {
  await openSettings();
  expect(screen.queryAllByText(/Silent Mode/)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

it('leads to the system settings after a denied permission', async () => {
  const { reminders } = await openSettings();
  reminders.promptResult = 'denied';
  await pressControl('Evening reminder', 'switch');
  expect(
    screen.getByRole('switch', { name: 'Evening reminder' }),
  ).not.toBeChecked();
  expect(screen.getByText(/notifications aren’t allowed/)).toBeOnTheScreen();
  await pressControl('Open settings');
  expect(reminders.calls).toContain('openNotificationSettings');
});

it('offers the alarm settings when a reminder can be late', async () => {
  const { reminders } = await openSettings();
  reminders.isExactAlarmAllowed = false;
  await pressControl('Evening reminder', 'switch');
  await pressControl(/^Remind me on time/);
  expect(reminders.calls).toContain('openAlarmSettings');
});

it('removes the scheduling error after a successful retry', async () => {
  const { reminders } = await openSettings();
  reminders.shouldFail = true;
  await pressControl('Evening reminder', 'switch');
  reminders.shouldFail = false;
  await pressControl(/^Couldn’t update the reminder/);
  expect(screen.queryByText('Couldn’t update the reminder')).toBeNull();
});

it('shows the reminder hours as times in Spanish', async () => {
  await openSettings();
  await pressControl(/^Language/);
  await pressControl('Español', 'radio');
  expect(screen.getByRole('radio', { name: '20:00' })).toBeChecked();
});
