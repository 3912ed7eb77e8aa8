import {
  createRecordsFromEvents,
  createTimeline,
} from '../../../test-utils/statisticsFactories';
import { calculateExerciseStats } from '../exerciseStats';
import { calculateOverallStats } from '../overallStats';
import statisticsCase from './fixtures/statisticsCase.json';

// The fixture's expected values were computed without this code. Never regenerate them from it.
const { goalRevisions, markedRestDates, exerciseModes, expected } =
  statisticsCase;
const events = statisticsCase.events.map(
  ([exerciseId, localDate, instant, source, delta]) => ({
    exerciseId,
    localDate,
    source,
    delta,
    at: Date.parse(instant),
    hour: new Date(instant).getUTCHours(),
  }),
);
const timeline = createTimeline(
  createRecordsFromEvents(goalRevisions, events, markedRestDates),
  statisticsCase.today,
);

describe.each(['today', 'last7Days', 'last30Days', 'allTime'])(
  'the reference case for %s',
  range => {
    const { exercises, bestCombo, ...expectedTotals } = expected[range];

    it('has the expected overall figures', () => {
      expect(
        calculateOverallStats(
          timeline,
          range,
          exerciseId => exerciseModes[exerciseId],
        ),
      ).toMatchObject({
        ...expectedTotals,
        bestCombo: { combo: bestCombo },
        currentStreak: expected.currentStreak,
        longestStreak: expected.longestStreak,
      });
    });

    it.each(Object.entries(exercises))(
      'has the expected figures of exercise %s',
      (exerciseId, expectedStats) => {
        expect(
          calculateExerciseStats(timeline, range, exerciseId),
        ).toMatchObject(expectedStats);
      },
    );
  },
);
