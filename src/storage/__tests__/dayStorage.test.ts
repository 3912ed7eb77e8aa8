import fc from 'fast-check';
import { createRepEvent } from '../../test-utils/domainFactories';
import { appendEvents, createDayLog } from '../dayLog';
import { groupChunkKeysByDate } from '../keys';
import { readDay } from '../readDay';

const DATE = '2027-03-01';
const SUMMARY_KEY = 'v1/daySummaries/2027-03-01';
const getChunkKey = index => `v1/repEvents/2027-03-01/a/${index}`;
const createTaps = count =>
  Array.from({ length: count }, (_, index) =>
    createRepEvent({ at: index * 1_000 }),
  );

function storeEvents(events) {
  return appendEvents(
    createDayLog(DATE, new Map(), new Map()),
    'a',
    events,
    undefined,
  );
}

function readEntries(entries) {
  const keys = Object.keys(entries).filter(key => entries[key] !== undefined);
  const reader = {
    readValues: async requestedKeys =>
      Object.fromEntries(requestedKeys.map(key => [key, entries[key] ?? null])),
  };
  return readDay(reader, {
    localDate: DATE,
    chunkKeys: groupChunkKeysByDate(keys).get(DATE),
    goals: new Map(),
    now: 7,
  });
}

const { entries: intactEntries } = storeEvents(createTaps(250));

it('stores at most 100 events in a chunk', () => {
  expect(
    [0, 1, 2].map(
      index => JSON.parse(intactEntries[getChunkKey(index)]).length,
    ),
  ).toEqual([100, 100, 50]);
});

it('reads back the log that wrote any events', async () => {
  const eventArbitrary = fc
    .tuple(
      fc.constantFrom(
        ['tap', 1],
        ['addFive', 5],
        ['remove', -1],
        ['timer', 1],
        ['manual', 7],
        ['manual', -3],
      ),
      fc.nat(200_000),
      fc.nat(23),
    )
    .map(([[source, delta], at, hour]) => ({ delta, at, hour, source }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, { minLength: 1, maxLength: 320, size: 'max' }),
      async events => {
        const { dayLog, entries } = storeEvents(events);
        expect((await readEntries(entries)).dayLog).toEqual(dayLog);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

it('repairs nothing on an intact date', async () => {
  expect((await readEntries(intactEntries)).repair).toEqual({
    entries: {},
    hasDataLoss: false,
  });
});

describe.each([
  ['truncated', '[{"del'],
  ['mistyped', '{"a":1}'],
  ['emptied', '[]'],
  ['missing', undefined],
])('a value that is %s', (_description, text) => {
  it('is rebuilt if it is the summary', async () => {
    const { repair } = await readEntries({
      ...intactEntries,
      [SUMMARY_KEY]: text,
    });
    expect(repair).toMatchObject({
      entries: { [SUMMARY_KEY]: intactEntries[SUMMARY_KEY] },
      hasDataLoss: false,
    });
  });

  it.each([
    [0, 100],
    [1, 100],
    [2, 50],
  ])(
    'is replaced by one manual event if it is chunk %i',
    async (chunkIndex, expectedDelta) => {
      const { repair } = await readEntries({
        ...intactEntries,
        [getChunkKey(chunkIndex)]: text,
      });
      expect(JSON.parse(repair.entries[getChunkKey(chunkIndex)])).toMatchObject(
        [{ delta: expectedDelta, source: 'manual' }],
      );
    },
  );

  it('needs no second repair', async () => {
    const entries = { ...intactEntries, [getChunkKey(1)]: text };
    const { repair } = await readEntries(entries);
    expect(
      (await readEntries({ ...entries, ...repair.entries })).repair.entries,
    ).toEqual({});
  });
});

it('copies a corrupted raw value', async () => {
  const { repair } = await readEntries({
    ...intactEntries,
    [getChunkKey(1)]: 'raw',
  });
  expect(repair.entries['v1/corrupted/repEvents/2027-03-01/a/1/7']).toBe('raw');
});

it('keeps a total that a lost correction had lowered', async () => {
  const { entries } = storeEvents([
    ...createTaps(200),
    createRepEvent({ delta: -150, source: 'manual' }),
  ]);
  const { dayLog } = await readEntries({
    ...entries,
    [getChunkKey(0)]: 'raw',
    [getChunkKey(2)]: 'raw',
  });
  expect(dayLog.summary[0].reps).toBe(50);
});

it('keeps the best combo when a chunk is lost', async () => {
  const { dayLog } = await readEntries({
    ...intactEntries,
    [getChunkKey(1)]: 'raw',
  });
  expect(dayLog.summary[0].bestCombo).toBe(250);
});

it('keeps the intact chunks when the summary is corrupted too', async () => {
  const { dayLog } = await readEntries({
    ...intactEntries,
    [getChunkKey(1)]: 'raw',
    [SUMMARY_KEY]: 'raw',
  });
  expect(dayLog.summary[0].reps).toBe(150);
});
