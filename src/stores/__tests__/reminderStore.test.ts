import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { waitForDelay } from '../../../dev/fakes/waitForDelay';
import { DEFAULT_DOCUMENTS, serializeDocument } from '../../storage/documents';
import { exportBackupText, pickBackupText } from '../../test-utils/backupFiles';
import {
  advanceClock,
  countReps,
  flushPromises,
  launchStores,
  relaunchStores,
  saveGoal,
  setClock,
} from '../../test-utils/launchStores';
import { suspendApp } from '../../test-utils/lockFixtures';

const formatInstant = ({ timestamp }) =>
  new Date(timestamp).toISOString().slice(5, 16);
const isReminderOn = app => app.settingsStore.getState().settings.reminderOn;

async function updateSettings(app, changes) {
  app.settingsStore.getState().updateSettings(changes);
  await flushPromises();
}

/** Starts at noon on Monday, March 1, with a 10×2 goal and the reminder at 21. */
async function launchWithReminder(fakeFields = {}, exerciseId = 'push-ups') {
  const services = createFakeServices();
  const app = await launchStores(services);
  Object.assign(services.reminders, fakeFields);
  saveGoal(app, exerciseId);
  await updateSettings(app, { reminderOn: true, reminderHour: 21 });
  return { app, reminders: services.reminders };
}

async function listPendingInstants(app) {
  await flushPromises();
  return app.services.reminders.getPendingReminders().map(formatInstant);
}

async function getNextInstant(app) {
  return (await listPendingInstants(app))[0];
}

function resumeApp({ services }) {
  return suspendApp(services, 0);
}

function delayScheduling(reminders) {
  const scheduleReminder = reminders.scheduleReminder.bind(reminders);
  reminders.scheduleReminder = async reminder => {
    await waitForDelay(10);
    await scheduleReminder(reminder);
  };
}

describe('the schedule', () => {
  it('skips only a finished Monday, with no further launch', async () => {
    const { app, reminders } = await launchWithReminder();
    countReps(app, 'push-ups', 20);
    await flushPromises();
    jest.clearAllTimers();
    app.services.clock.setNow(Date.parse('2027-03-03T23:00Z'));
    expect(reminders.getDeliveredReminders().map(formatInstant)).toEqual([
      '03-02T21:00',
      '03-03T21:00',
    ]);
  });

  it('makes no call for 100 reps that leave the goal unfinished', async () => {
    const { app, reminders } = await launchWithReminder();
    saveGoal(app, 'push-ups', { repsPerSet: 101, setsPerDay: 1 });
    await flushPromises();
    reminders.calls.length = 0;
    countReps(app, 'push-ups', 100);
    await advanceClock(app, 1_000);
    expect(reminders.calls).toEqual([]);
  });

  it('schedules no later date again when today is finished', async () => {
    const { app, reminders } = await launchWithReminder();
    reminders.calls.length = 0;
    countReps(app, 'push-ups', 20);
    await flushPromises();
    // The one new reminder keeps 30 pending.
    expect(reminders.calls.filter(name => name.endsWith('Reminder'))).toEqual([
      'cancelReminder',
      'scheduleReminder',
    ]);
  });

  it('restores today when a removal reopens the day', async () => {
    const { app } = await launchWithReminder();
    countReps(app, 'push-ups', 20);
    await flushPromises();
    app.counterStore.getState().removeRep('push-ups');
    expect(await getNextInstant(app)).toBe('03-01T21:00');
  });

  it.each([
    ['hour', app => updateSettings(app, { reminderHour: 19 }), '03-01T19:00'],
    [
      'training days',
      app => saveGoal(app, 'push-ups', { scheduledWeekdays: [3] }),
      '03-03T21:00',
    ],
    [
      'rest dates',
      app =>
        app.activityStore
          .getState()
          .setRestDates(['2027-03-01', '2027-03-02'], true),
      '03-03T21:00',
    ],
    [
      'time zone',
      app => app.services.clock.setTimeZone('Europe/Paris'),
      '03-01T20:00',
    ],
  ])(
    'follows a change of the %s',
    async (_name, applyChange, expectedInstant) => {
      const { app } = await launchWithReminder();
      await applyChange(app);
      await advanceClock(app, 0);
      expect(await getNextInstant(app)).toBe(expectedInstant);
    },
  );

  it('adds a date at midnight', async () => {
    const { app } = await launchWithReminder();
    await setClock(app, '2027-03-02T00:00Z');
    expect((await listPendingInstants(app)).at(-1)).toBe('03-31T21:00');
  });

  it('translates the pending reminders after a language change', async () => {
    const { app, reminders } = await launchWithReminder();
    await updateSettings(app, { language: 'fr' });
    expect(reminders.getPendingReminders().at(-1)).toMatchObject({
      title: 'Il est encore temps',
      channelName: 'Rappel du soir',
    });
  });

  it.each([
    [
      'the reminder is turned off',
      app => updateSettings(app, { reminderOn: false }),
    ],
    [
      'the last exercise is removed',
      app => app.exerciseStore.getState().removeExercise('push-ups'),
    ],
    ['all data is deleted', app => app.deleteAllData()],
  ])('is empty if %s during scheduling', async (_name, applyChange) => {
    const { app, reminders } = await launchWithReminder();
    delayScheduling(reminders);
    await updateSettings(app, { reminderHour: 22 });
    void applyChange(app);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await listPendingInstants(app)).toEqual([]);
  });
});

describe('a running timer that will finish the day', () => {
  async function launchWithRunningTimer() {
    const { app, reminders } = await launchWithReminder({}, 'running');
    await app.timerStore.getState().startTimer('running');
    await flushPromises();
    return { app, reminders };
  }

  it('cancels today', async () => {
    const { app } = await launchWithRunningTimer();
    expect(await getNextInstant(app)).toBe('03-02T21:00');
  });

  it.each(['pauseTimer', 'stopTimer'])(
    'restores today on %s',
    async actionName => {
      const { app } = await launchWithRunningTimer();
      await app.timerStore.getState()[actionName]('running');
      expect(await getNextInstant(app)).toBe('03-01T21:00');
    },
  );

  it('cancels today once the other goals are finished', async () => {
    const { app } = await launchWithRunningTimer();
    saveGoal(app, 'squats');
    expect(await getNextInstant(app)).toBe('03-01T21:00');
    countReps(app, 'squats', 20);
    expect(await getNextInstant(app)).toBe('03-02T21:00');
  });

  it('makes no call for a credited minute', async () => {
    const { app, reminders } = await launchWithRunningTimer();
    reminders.calls.length = 0;
    await advanceClock(app, 60_000);
    expect(reminders.calls).toEqual([]);
  });
});

describe('permission', () => {
  it('is requested although Android reports a denial before its first prompt', async () => {
    const { reminders } = await launchWithReminder({
      permissionStatus: 'denied',
    });
    expect(reminders.calls).toContain('requestPermission');
  });

  it('is not requested at a launch with the reminder off', async () => {
    const { services } = await launchStores();
    expect(services.reminders.calls).toEqual(['getPendingDates']);
  });

  it('turns the reminder off when it was revoked in the background', async () => {
    const { app, reminders } = await launchWithReminder();
    reminders.permissionStatus = 'denied';
    await resumeApp(app);
    expect(isReminderOn(app)).toBe(false);
    expect(await listPendingInstants(app)).toEqual([]);
  });

  it('is requested when stored settings have the reminder on before any prompt', async () => {
    const services = createFakeServices();
    await services.storageInstances.primary.setMany(
      serializeDocument('settings', {
        ...DEFAULT_DOCUMENTS.settings,
        reminderOn: true,
      }),
    );
    const app = await launchStores(services);
    expect(services.reminders.permissionStatus).toBe('granted');
    expect(isReminderOn(app)).toBe(true);
  });

  it('is requested after restoring a backup that has the reminder on', async () => {
    const { app, reminders } = await launchWithReminder();
    await pickBackupText(app, await exportBackupText(app));
    reminders.permissionStatus = 'denied';
    reminders.calls.length = 0;
    await app.backupStore.getState().confirmRestore();
    await flushPromises();
    expect(reminders.calls).toContain('requestPermission');
  });

  it('for exact alarms schedules every reminder again', async () => {
    const { app, reminders } = await launchWithReminder({
      isExactAlarmAllowed: false,
    });
    reminders.isExactAlarmAllowed = true;
    reminders.calls.length = 0;
    await resumeApp(app);
    expect(
      reminders.calls.filter(name => name === 'scheduleReminder'),
    ).toHaveLength(30);
  });
});

describe('a failure', () => {
  it('leaves the reminder on', async () => {
    const { app } = await launchWithReminder({ shouldFail: true });
    expect(app.reminderStore.getState().hasSyncError).toBe(true);
    expect(isReminderOn(app)).toBe(true);
  });

  it.each([
    ['launch', relaunchStores],
    ['resume', resumeApp],
  ])('is retried on the next %s', async (_name, reopenApp) => {
    const { app, reminders } = await launchWithReminder({ shouldFail: true });
    reminders.shouldFail = false;
    await reopenApp(app);
    expect(await listPendingInstants(app)).toHaveLength(30);
  });
});
