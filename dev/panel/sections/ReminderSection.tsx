import type { ReactElement } from 'react';
import { Readout } from '../controls/Readout';
import { Section } from '../controls/Section';
import { formatDateTime } from '../formatClockTime';
import type { ServicesProps } from '../useAppServices';

export function ReminderSection({
  services,
  onChange,
}: ServicesProps): ReactElement {
  const { clock, reminders } = services;
  const pendingReminders = reminders.getPendingReminders();
  const deliveredReminders = reminders.getDeliveredReminders();
  const nextReminder = pendingReminders[0];
  const latestReminder = deliveredReminders.at(-1);
  return (
    <Section title="Reminders">
      <Readout
        label={`${pendingReminders.length} pending`}
        text={
          nextReminder
            ? `Next ${formatDateTime(nextReminder.timestamp, clock)}`
            : ''
        }
      />
      <Readout
        label={`${deliveredReminders.length} delivered`}
        text={
          latestReminder
            ? `Last ${formatDateTime(latestReminder.timestamp, clock)}`
            : ''
        }
      />
      {latestReminder && (
        <button
          type="button"
          className="notification"
          onClick={() =>
            onChange(({ appLifecycle }) => appLifecycle.setState('active'))
          }
        >
          <strong>{latestReminder.title}</strong>
          {latestReminder.body}
        </button>
      )}
    </Section>
  );
}
