import { addDays } from '../../../src/domain/localDate';
import { createFakeServices } from '../createFakeServices';

function createReminder(dayOffset, timestamp) {
  return { localDate: addDays('2027-03-01', dayOffset), timestamp };
}

it('rejects a timestamp that is not in the future', async () => {
  const { reminders } = createFakeServices({ now: 1000 });

  await expect(
    reminders.scheduleReminder(createReminder(0, 1000)),
  ).rejects.toThrow('must be in the future');
});

it('rejects a 51st pending reminder', async () => {
  const { reminders } = createFakeServices({ now: 0 });
  for (let dayOffset = 0; dayOffset < 50; dayOffset += 1) {
    await reminders.scheduleReminder(createReminder(dayOffset, 1000));
  }

  await expect(
    reminders.scheduleReminder(createReminder(50, 1000)),
  ).rejects.toThrow('50 reminders');
});

it('delivers only the reminders that the clock has reached', async () => {
  const { clock, reminders } = createFakeServices({ now: 0 });
  await reminders.scheduleReminder(createReminder(1, 1001));
  await reminders.scheduleReminder(createReminder(0, 1000));

  clock.advanceClock(1000);

  expect(reminders.getDeliveredReminders()).toEqual([
    { localDate: '2027-03-01', timestamp: 1000 },
  ]);
  expect(await reminders.getPendingDates()).toEqual(['2027-03-02']);
});
