import {
  createGoalRevision,
  createRepEvent,
  createTrainingRecords,
} from '../../../test-utils/domainFactories';
import {
  createRecordsFromEvents,
  createTimeline,
} from '../../../test-utils/statisticsFactories';
import {
  appendZeroTotals,
  calculateOverallStats,
  listTrainedExerciseIds,
} from '../overallStats';

const GOALS = [createGoalRevision('a', '2027-03-01')];

function calculateStats(
  repsByDate,
  range = 'last7Days',
  todayDate = '2027-03-20',
) {
  const timeline = createTimeline(
    createTrainingRecords(GOALS, repsByDate),
    todayDate,
  );
  return calculateOverallStats(timeline, range, () => 'reps');
}

describe('calculateOverallStats', () => {
  it('covers today plus the six dates before it for 7 days', () => {
    expect(
      calculateStats({
        '2027-03-13': { a: 100 },
        '2027-03-14': { a: 10 },
        '2027-03-20': { a: 1 },
      }),
    ).toMatchObject({
      startDate: '2027-03-14',
      repsByDay: [10, 0, 0, 0, 0, 0, 1],
    });
  });

  it('fills the dates before a one-day history with zeros', () => {
    const stats = calculateStats(
      { '2027-03-01': { a: 5 } },
      'last7Days',
      '2027-03-01',
    );
    expect(stats.repsByDay).toEqual([0, 0, 0, 0, 0, 0, 5]);
  });

  it('leaves out records dated after today', () => {
    expect(
      calculateStats({ '2027-03-21': { a: 50 } }, 'allTime').totalReps,
    ).toBe(0);
  });

  it('counts 3 sets for 35 reps at 10×2', () => {
    expect(calculateStats({ '2027-03-20': { a: 35 } }).setCount).toBe(3);
  });

  it.each([
    [100, 109, 9],
    [100, 100, 0],
    [100, 25, -75],
    [100, 0, -100],
    [0, 50, null],
  ])(
    'reports a change from %i to %i reps as %s',
    (previousReps, reps, expectedPercentage) => {
      const stats = calculateStats({
        '2027-03-06': { a: 999 },
        '2027-03-07': { a: previousReps },
        '2027-03-14': { a: reps },
      });
      expect(stats.changePercentage).toBe(expectedPercentage);
    },
  );

  it('reports no change for today', () => {
    const stats = calculateStats(
      { '2027-03-19': { a: 10 }, '2027-03-20': { a: 20 } },
      'today',
    );
    expect(stats.changePercentage).toBeNull();
  });

  it('keeps the streak in an empty range', () => {
    expect(calculateStats({ '2027-03-19': { a: 20 } }, 'today')).toMatchObject({
      totalReps: 0,
      currentStreak: 1,
    });
  });

  it('sorts exercises by descending total', () => {
    const { exerciseTotals } = calculateStats({
      '2027-03-20': { a: 5, b: 9, c: 0 },
    });
    expect(exerciseTotals.map(total => total.exerciseId)).toEqual(['b', 'a']);
  });

  it('dates a tied best combo to its earliest date', () => {
    const events = ['2027-03-18', '2027-03-19'].map(localDate => ({
      ...createRepEvent(),
      exerciseId: 'a',
      localDate,
    }));
    const timeline = createTimeline(
      createRecordsFromEvents(GOALS, events),
      '2027-03-20',
    );
    expect(
      calculateOverallStats(timeline, 'last7Days', () => 'reps').bestCombo,
    ).toEqual({
      combo: 1,
      localDate: '2027-03-18',
    });
  });
});

describe('listTrainedExerciseIds', () => {
  it('leaves out an exercise whose reps were all removed', () => {
    const records = createTrainingRecords(GOALS, {
      '2027-03-02': { a: 0, b: 3 },
    });
    expect(
      listTrainedExerciseIds(
        createTimeline(records, '2027-03-20').history.pastDays,
      ),
    ).toEqual(['b']);
  });
});

describe('appendZeroTotals', () => {
  it('appends only the exercises that have no total', () => {
    expect(
      appendZeroTotals([{ exerciseId: 'b', reps: 3, setCount: 1 }], ['a', 'b']),
    ).toEqual([
      { exerciseId: 'b', reps: 3, setCount: 1 },
      { exerciseId: 'a', reps: 0, setCount: 0 },
    ]);
  });
});
