import { getLocalTime, getTimestamp } from '../localTime';

it.each([
  ['2027-03-02T03:30:00Z', 'America/Los_Angeles', '2027-03-01', 19],
  ['2027-03-01T15:00:00Z', 'Asia/Seoul', '2027-03-02', 0],
  ['2027-03-01T14:59:59.999Z', 'Asia/Seoul', '2027-03-01', 23],
  ['2027-03-01T18:15:00Z', 'Asia/Kathmandu', '2027-03-02', 0],
])('reads %s in %s as %s, hour %i', (instant, timeZone, localDate, hour) => {
  expect(getLocalTime(Date.parse(instant), timeZone)).toEqual({
    localDate,
    hour,
  });
});

it.each([
  [
    'before daylight saving starts',
    '2027-03-13',
    21,
    'America/New_York',
    '2027-03-14T02:00:00Z',
  ],
  [
    'after daylight saving starts',
    '2027-03-14',
    21,
    'America/New_York',
    '2027-03-15T01:00:00Z',
  ],
  [
    'that is skipped',
    '2027-03-14',
    2,
    'America/New_York',
    '2027-03-14T07:00:00Z',
  ],
  [
    'that is repeated',
    '2027-11-07',
    1,
    'America/New_York',
    '2027-11-07T05:00:00Z',
  ],
  [
    'in a zone with a half-hour offset',
    '2027-03-01',
    0,
    'Asia/Kolkata',
    '2027-02-28T18:30:00Z',
  ],
])(
  'converts an hour %s',
  (_description, localDate, hour, timeZone, expectedInstant) => {
    expect(getTimestamp({ localDate, hour }, timeZone)).toBe(
      Date.parse(expectedInstant),
    );
  },
);
