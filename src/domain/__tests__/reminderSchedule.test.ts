import {
  createGoalRevision,
  createTrainingRecords,
} from '../../test-utils/domainFactories';
import { addDays } from '../localDate';
import { getLocalTime } from '../localTime';
import {
  listReminderTimes,
  REMINDER_LOOKAHEAD_DAYS,
} from '../reminderSchedule';
import { startSession } from '../timer';
import { listTrainingDays } from '../trainingDay';

const PUSH_UPS = createGoalRevision('push-ups', '2027-03-01');
const RUNNING = createGoalRevision('running', '2027-03-01');

function listInstants({
  goals = [PUSH_UPS],
  repsByDate = {},
  restDates = [],
  now = '2027-03-01T12:00Z',
  timeZone = 'UTC',
  isTimerRunning = false,
} = {}) {
  const { localDate } = getLocalTime(Date.parse(now), timeZone);
  return listReminderTimes({
    days: listTrainingDays(
      createTrainingRecords(goals, repsByDate, restDates),
      localDate,
      addDays(localDate, REMINDER_LOOKAHEAD_DAYS),
    ),
    runningSession: isTimerRunning
      ? startSession('running', undefined, Date.parse(now))
      : undefined,
    reminderHour: 21,
    timeZone,
    now: Date.parse(now),
  }).map(({ timestamp }) => new Date(timestamp).toISOString().slice(5, 16));
}

it('lists 30 dates for a daily goal', () => {
  const instants = listInstants();
  expect(instants).toHaveLength(30);
  expect([instants[0], instants[29]]).toEqual(['03-01T21:00', '03-30T21:00']);
});

it('lists 30 weeks for a goal with one training day', () => {
  const instants = listInstants({
    goals: [{ ...PUSH_UPS, scheduledWeekdays: [1] }],
    now: '2027-03-01T22:00Z',
  });
  expect(instants).toHaveLength(30);
  expect([instants[0], instants[29]]).toEqual(['03-08T21:00', '09-27T21:00']);
});

it('lists nothing without an active goal', () => {
  expect(listInstants({ goals: [{ ...PUSH_UPS, active: false }] })).toEqual([]);
});

it('skips rest dates', () => {
  expect(
    listInstants({ restDates: ['2027-03-01', '2027-03-03'] }).slice(0, 2),
  ).toEqual(['03-02T21:00', '03-04T21:00']);
});

it.each([
  [19, '03-01T21:00'],
  [20, '03-02T21:00'],
])('with %i of 20 reps today, starts at %s', (reps, expectedInstant) => {
  const repsByDate = { '2027-03-01': { 'push-ups': reps } };
  expect(listInstants({ repsByDate })[0]).toBe(expectedInstant);
});

it.each([
  ['2027-03-01T20:59:59Z', '03-01T21:00'],
  ['2027-03-01T21:00:00Z', '03-02T21:00'],
])('at %s, starts at %s', (now, expectedInstant) => {
  expect(listInstants({ now })[0]).toBe(expectedInstant);
});

it.each([
  ['2027-03-13T17:00Z', ['03-14T02:00', '03-15T01:00']],
  ['2027-11-06T17:00Z', ['11-07T01:00', '11-08T02:00']],
])(
  'keeps 21:00 in New York across the clock change after %s',
  (now, expectedInstants) => {
    expect(
      listInstants({ now, timeZone: 'America/New_York' }).slice(0, 2),
    ).toEqual(expectedInstants);
  },
);

describe('with a running timer', () => {
  it.each([
    ['2027-03-01T20:40:00Z', '03-02T21:00'],
    ['2027-03-01T20:40:01Z', '03-01T21:00'],
  ])('for 20 minutes from %s, starts at %s', (now, expectedInstant) => {
    expect(
      listInstants({ goals: [RUNNING], now, isTimerRunning: true })[0],
    ).toBe(expectedInstant);
  });

  it('keeps today while another goal is unfinished', () => {
    expect(
      listInstants({ goals: [RUNNING, PUSH_UPS], isTimerRunning: true })[0],
    ).toBe('03-01T21:00');
  });

  it('ignores an unfinished goal that is not due today', () => {
    const goals = [RUNNING, { ...PUSH_UPS, scheduledWeekdays: [3] }];
    expect(listInstants({ goals, isTimerRunning: true })[0]).toBe(
      '03-02T21:00',
    );
  });
});
