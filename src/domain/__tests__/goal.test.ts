import { createGoalRevision } from '../../test-utils/domainFactories';
import {
  applyGoalRevision,
  countSets,
  getGoalsInForce,
  isGoalDue,
  listActiveGoals,
} from '../goal';

it('replaces revisions dated on or after the new one', () => {
  const revisions = ['2027-03-01', '2027-03-04', '2027-03-05'].map(date =>
    createGoalRevision('a', date),
  );
  const revision = createGoalRevision('a', '2027-03-04', { setsPerDay: 5 });
  expect(applyGoalRevision(revisions, revision)).toEqual([
    revisions[0],
    revision,
  ]);
});

it('sorts a new revision before a later one of another exercise', () => {
  const revisions = applyGoalRevision(
    [createGoalRevision('b', '2027-03-05')],
    createGoalRevision('a', '2027-03-04'),
  );
  expect(revisions.map(revision => revision.exerciseId)).toEqual(['a', 'b']);
});

it.each([
  [
    { repsPerSet: 301 },
    'repsPerSet must be an integer from 1 to 300, received 301',
  ],
  [{ setsPerDay: 0 }, 'setsPerDay must be an integer from 1 to 20, received 0'],
  [
    { scheduledWeekdays: [] },
    'scheduledWeekdays.length must be an integer from 1 to 7, received 0',
  ],
])('rejects a goal with %j', (fields, expectedMessage) => {
  expect(() =>
    applyGoalRevision([], createGoalRevision('a', '2027-03-01', fields)),
  ).toThrow(expectedMessage);
});

it.each([
  ['2027-02-28', undefined],
  ['2027-03-03', 2],
  ['2027-03-04', 5],
])('finds the revision in force on %s', (localDate, expectedSets) => {
  const revisions = [
    createGoalRevision('a', '2027-03-01'),
    createGoalRevision('a', '2027-03-04', { setsPerDay: 5 }),
  ];
  expect(getGoalsInForce(revisions, localDate).get('a')?.setsPerDay).toBe(
    expectedSets,
  );
});

it.each([
  [{ scheduledWeekdays: [1] }, true],
  [{ scheduledWeekdays: [2] }, false],
  [{ active: false }, false],
])('for a goal with %j, reports due on Monday as %s', (fields, isDue) => {
  expect(isGoalDue(createGoalRevision('a', '2027-03-01', fields), 1)).toBe(
    isDue,
  );
});

it('counts sets beyond the goal', () => {
  expect(countSets(35, createGoalRevision('a', '2027-03-01'))).toBe(3);
});

it('lists goals that are missing from the order last', () => {
  const goals = getGoalsInForce(
    ['a', 'b', 'c'].map(id => createGoalRevision(id, '2027-03-01')),
    '2027-03-01',
  );
  expect(
    listActiveGoals(goals, ['c', 'unknown', 'b']).map(goal => goal.exerciseId),
  ).toEqual(['c', 'b', 'a']);
});
