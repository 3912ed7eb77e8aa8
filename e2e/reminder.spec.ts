import type { Page } from '@playwright/test';
import { openApp, setClock, setLifecycleState } from './support/app';
import { expectCount, getHomeCard } from './support/counter';
import { addExercise, getButton, openTab } from './support/flows';
import { expect, test } from './support/test';

function getReminderSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Evening reminder' });
}

async function waitForNextReminder(page: Page, expectedInstant: string) {
  await page.waitForFunction(
    timestamp =>
      window.tallybell!.reminders.getPendingReminders()[0]?.timestamp ===
      timestamp,
    Date.parse(expectedInstant),
  );
}

/** Ends on Home at 20:59 on Monday, with an unfinished 5×1 goal and the reminder at 21. */
async function setUpReminder(page: Page) {
  await openApp(page, { now: '2027-03-01T20:59:00Z', isClockFrozen: true });
  await addExercise(page, 'Push-ups', { repsPerSet: 5, setsPerDay: 1 });
  await openTab(page, 'Settings');
  await getReminderSwitch(page).tap();
  await page.getByRole('radio', { name: /^9\sPM$/ }).tap();
  await waitForNextReminder(page, '2027-03-01T21:00:00Z');
  await openTab(page, 'Home');
}

async function finishGoal(page: Page) {
  await getHomeCard(page, 'Push-ups').tap();
  await getButton(page, 'Add 5 reps').tap();
  await expectCount(page, '5');
}

async function waitInBackground(page: Page, endInstant: string) {
  await setLifecycleState(page, 'background');
  await setClock(page, endInstant);
}

function listDeliveredDates(page: Page) {
  return page.evaluate(() =>
    window
      .tallybell!.reminders.getDeliveredReminders()
      .map(reminder => reminder.localDate),
  );
}

function getWidgetEntry(page: Page) {
  return page.evaluate(() => window.tallybell!.homeWidget.getVisibleEntry());
}

test('acceptance 9: the reminder arrives at 21:00 with an unfinished goal', async ({
  page,
}) => {
  await setUpReminder(page);
  expect(await listDeliveredDates(page)).toEqual([]);
  await waitInBackground(page, '2027-03-01T21:00:00Z');
  expect(await listDeliveredDates(page)).toEqual(['2027-03-01']);
});

test('acceptance 9: a finished goal cancels only that day’s reminder', async ({
  page,
}) => {
  await setUpReminder(page);
  await finishGoal(page);
  await waitInBackground(page, '2027-03-03T21:00:00Z');
  expect(await listDeliveredDates(page)).toEqual(['2027-03-02', '2027-03-03']);
});

test('the widget resets at midnight with no launch', async ({ page }) => {
  await setUpReminder(page);
  await finishGoal(page);
  await waitInBackground(page, '2027-03-01T23:59:00Z');
  expect(await getWidgetEntry(page)).toMatchObject({
    percentageText: '100%',
    summaryText: '1 of 1 done',
  });
  await setClock(page, '2027-03-02T00:00:00Z');
  expect(await getWidgetEntry(page)).toMatchObject({
    percentageText: '0%',
    summaryText: '0 of 1 done',
  });
});

test('a denied permission turns the switch off with an explanation', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() => {
    window.tallybell!.reminders.promptResult = 'denied';
  });
  await openTab(page, 'Settings');
  await getReminderSwitch(page).tap();
  await expect(page.getByRole('alert')).toContainText(
    'notifications aren’t allowed',
  );
  await expect(getReminderSwitch(page)).not.toBeChecked();
});
