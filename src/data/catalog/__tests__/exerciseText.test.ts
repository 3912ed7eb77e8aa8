import {
  getBuiltInName,
  getEquipmentName,
  getHowTo,
  getMuscleName,
  getSearchAliases,
} from '../exerciseText';

it('returns the name of a built-in exercise', () => {
  expect(getBuiltInName('bench-press', 'en')).toBe('Bench press');
});

it('returns the how-to of a built-in exercise', () => {
  expect(getHowTo('push-ups', 'en')).toEqual({
    steps: [
      'Set your hands just outside your shoulders and step your feet back.',
      'Lower your chest until it is a fist above the floor.',
      'Press back up until your arms are straight.',
    ],
    keyPoints: [
      'Keep one line from head to heels.',
      'Point your elbows back, not out.',
    ],
  });
});

it.each([
  ['push-ups', 'ko', ['팔굽혀펴기', '푸쉬업']],
  ['muscle-ups', 'en', []],
  ['teaser', 'fr', []],
])(
  'returns the search aliases of %s in %s',
  (exerciseId, language, expectedAliases) => {
    expect(getSearchAliases(exerciseId, language)).toEqual(expectedAliases);
  },
);

it('returns the name of a muscle', () => {
  expect(getMuscleName('lowerBack', 'en')).toBe('Lower back');
});

it('returns the name of an equipment value', () => {
  expect(getEquipmentName('none', 'en')).toBe('No equipment');
});

it.each([
  ['getBuiltInName', getBuiltInName],
  ['getHowTo', getHowTo],
  ['getSearchAliases', getSearchAliases],
])('%s rejects an unknown exerciseId', (_, getText) => {
  expect(() => getText('wall-sit', 'en')).toThrow(
    'exerciseId must be the id of a built-in exercise, received "wall-sit"',
  );
});
