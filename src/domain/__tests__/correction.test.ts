import {
  createGoalRevision,
  createTrainingRecords,
} from '../../test-utils/domainFactories';
import { canCorrectTotal, needsCorrectionConfirmation } from '../correction';
import { getTrainingDay } from '../trainingDay';

const records = createTrainingRecords(
  [
    createGoalRevision('a', '2027-03-01'),
    createGoalRevision('a', '2027-03-03', { active: false }),
    createGoalRevision('a', '2027-03-05'),
  ],
  { '2027-03-03': { a: 4 } },
);

it.each([
  ['before the first goal', '2027-02-28', false],
  ['with an active goal', '2027-03-02', true],
  ['with reps of a removed exercise', '2027-03-03', true],
  ['without reps of a removed exercise', '2027-03-04', false],
  ['after today', '2027-03-06', false],
])(
  'decides whether a date %s can be corrected',
  (_description, localDate, isCorrectable) => {
    expect(
      canCorrectTotal(getTrainingDay(records, localDate), 'a', '2027-03-05'),
    ).toBe(isCorrectable);
  },
);

it.each([
  [60, false],
  [61, true],
])(
  'for a total of %i against a goal of 20, reports a needed confirmation as %s',
  (total, needsConfirmation) => {
    expect(
      needsCorrectionConfirmation(
        getTrainingDay(records, '2027-03-01'),
        'a',
        total,
      ),
    ).toBe(needsConfirmation);
  },
);
