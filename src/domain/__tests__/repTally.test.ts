import { createRepEvent } from '../../test-utils/domainFactories';
import { getComboTier } from '../combo';
import { summarizeTally } from '../daySummary';
import { applyRepEvent, EMPTY_REP_TALLY } from '../repTally';

const createTaps = (count, startAt = 0, hour = 12) =>
  Array.from({ length: count }, (_, index) =>
    createRepEvent({ at: startAt + index * 500, hour }),
  );
const tallyEvents = events => events.reduce(applyRepEvent, EMPTY_REP_TALLY);
const summarizeEvents = events =>
  summarizeTally('a', tallyEvents(events), undefined);
const REMOVE_EVENT = createRepEvent({ delta: -1, source: 'remove' });

describe('combo', () => {
  it.each([
    [0, 2],
    [1_500, 2],
    [1_501, 1],
    [-1, 1],
  ])('after a gap of %i ms is %i', (gapMs, expectedCombo) => {
    expect(
      tallyEvents([
        createRepEvent({ at: 5_000 }),
        createRepEvent({ at: 5_000 + gapMs }),
      ]).combo,
    ).toBe(expectedCombo);
  });

  it.each([
    ['addFive', 5, 15],
    ['remove', -1, 9],
    ['timer', 1, 11],
    ['manual', 3, 13],
  ])('restarts after a %s event', (source, delta, expectedReps) => {
    const events = [
      ...createTaps(9),
      createRepEvent({ source, delta, at: 4_200 }),
      createRepEvent({ at: 4_400 }),
    ];
    expect(tallyEvents(events)).toMatchObject({
      reps: expectedReps,
      combo: 1,
      bestCombo: 9,
    });
  });

  it.each([
    [9, null],
    [10, 'nice'],
    [24, 'nice'],
    [25, 'great'],
    [49, 'great'],
    [50, 'fever'],
    [99, 'fever'],
    [100, 'legend'],
  ])('of %i has the tier %s', (combo, expectedTier) => {
    expect(getComboTier(combo)).toBe(expectedTier);
  });
});

describe('best set', () => {
  it('is the longer of two sequences that 90 s of rest separate', () => {
    expect(
      summarizeEvents([...createTaps(35), ...createTaps(20, 107_000)]).bestSet,
    ).toBe(35);
  });

  it.each([
    ['tap', 20_000, 1, 11],
    ['tap', 20_001, 1, 10],
    ['addFive', 30_000, 5, 15],
    ['addFive', 30_001, 5, 10],
    ['timer', 80_000, 1, 11],
    ['timer', 80_001, 1, 10],
  ])(
    'applies the sequence timeout to a %s event after %i ms',
    (source, gapMs, delta, expectedBestSet) => {
      expect(
        summarizeEvents([
          ...createTaps(10),
          createRepEvent({ source, delta, at: 4_500 + gapMs }),
        ]).bestSet,
      ).toBe(expectedBestSet);
    },
  );

  it('continues a sequence through a cancelled event', () => {
    const events = [
      createRepEvent(),
      createRepEvent({ at: 15_000 }),
      REMOVE_EVENT,
      createRepEvent({ at: 30_000 }),
    ];
    expect(summarizeEvents(events).bestSet).toBe(2);
  });

  it('loses reps that are cancelled after a later sequence', () => {
    expect(
      summarizeEvents([
        ...createTaps(5),
        ...createTaps(1, 100_000),
        REMOVE_EVENT,
        REMOVE_EVENT,
      ]).bestSet,
    ).toBe(4);
  });

  it('excludes manual reps inside a sequence', () => {
    const events = [
      ...createTaps(2),
      createRepEvent({ delta: 50, source: 'manual' }),
      ...createTaps(1, 2_000),
    ];
    expect(summarizeEvents(events).bestSet).toBe(3);
  });
});

describe('reps by hour', () => {
  it('cancels a rep in the hour that it belonged to', () => {
    expect(
      summarizeEvents([...createTaps(3, 0, 7), { ...REMOVE_EVENT, hour: 8 }])
        .repsByHour,
    ).toEqual([[7, 2]]);
  });

  it('cancels manual reps first when they are the most recent', () => {
    const events = [
      ...createTaps(3, 0, 7),
      createRepEvent({ delta: 2, source: 'manual' }),
      REMOVE_EVENT,
    ];
    expect(summarizeEvents(events).repsByHour).toEqual([[7, 3]]);
  });
});
