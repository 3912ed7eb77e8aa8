import { calculateSetProgress, listSetFractions } from '../setProgress';

const goal = { repsPerSet: 10, setsPerDay: 2 };

it.each([
  [
    0,
    {
      plateCount: 0,
      currentSet: 1,
      remainingRepsInSet: 10,
      isCompleted: false,
    },
  ],
  [
    9,
    { plateCount: 0, currentSet: 1, remainingRepsInSet: 1, isCompleted: false },
  ],
  [10, { plateCount: 1, currentSet: 2, fraction: 0.5, isCompleted: false }],
  [20, { plateCount: 2, currentSet: 2, fraction: 1, isCompleted: true }],
  [35, { plateCount: 2, currentSet: 2, fraction: 1, isCompleted: true }],
])('describes %i reps of a 10×2 goal', (reps, expectedProgress) => {
  expect(calculateSetProgress(reps, goal)).toMatchObject(expectedProgress);
});

it('fills each set in turn', () => {
  expect(listSetFractions(15, { repsPerSet: 10, setsPerDay: 3 })).toEqual([
    1, 0.5, 0,
  ]);
});
