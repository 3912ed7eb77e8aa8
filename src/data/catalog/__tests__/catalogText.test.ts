import { validateCustomName } from '../../../domain/customExerciseName';
import { EXERCISE_CATEGORIES } from '../../../domain/exercise';
import {
  createSearchIndex,
  searchExercises,
} from '../../../domain/exerciseSearch';
import { LANGUAGES } from '../../../domain/language';
import { BUILT_IN_EXERCISES } from '../builtInExercises';
import { getBuiltInName, getHowTo, getSearchAliases } from '../exerciseText';
import { CATALOG_TEXT as en } from '../text/en';
import { CATALOG_TEXT as es } from '../text/es';
import { CATALOG_TEXT as fr } from '../text/fr';
import { CATALOG_TEXT as ja } from '../text/ja';
import { CATALOG_TEXT as ko } from '../text/ko';

const TEXT_BY_LANGUAGE = { en, ko, ja, fr, es };

function getKeySet(record) {
  return new Set(Object.keys(record));
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function countHowToLines(language) {
  return BUILT_IN_EXERCISES.map(({ id }) => {
    const { steps, keyPoints } = getHowTo(id, language);
    return { id, stepCount: steps.length, keyPointCount: keyPoints.length };
  });
}

describe.each(LANGUAGES)('catalog text in %s', language => {
  const { categories, muscleNames, equipmentNames } =
    TEXT_BY_LANGUAGE[language];
  const entries = BUILT_IN_EXERCISES.map(({ id }) => ({
    exerciseId: id,
    name: getBuiltInName(id, language),
    englishName: getBuiltInName(id, 'en'),
    aliases: getSearchAliases(id, language),
    ...getHowTo(id, language),
  }));

  it.each(EXERCISE_CATEGORIES)('has exactly the ids of %s', category => {
    const expectedIds = new Set(
      BUILT_IN_EXERCISES.filter(exercise => exercise.category === category).map(
        ({ id }) => id,
      ),
    );

    expect(getKeySet(categories[category].names)).toEqual(expectedIds);
    expect(getKeySet(categories[category].createHowTos())).toEqual(expectedIds);
  });

  it('names exactly the muscles in use', () => {
    expect(getKeySet(muscleNames)).toEqual(
      new Set(BUILT_IN_EXERCISES.flatMap(({ muscles }) => muscles)),
    );
  });

  it('names exactly the equipment in use', () => {
    expect(getKeySet(equipmentNames)).toEqual(
      new Set(BUILT_IN_EXERCISES.map(({ equipment }) => equipment)),
    );
  });

  it('repeats no muscle name', () => {
    expect(findDuplicates(Object.values(muscleNames))).toEqual([]);
  });

  it('has unique exercise names of 1 to 40 code points', () => {
    const invalidNames = entries
      .map(({ name }, index) => ({
        name,
        status: validateCustomName(name, entries.slice(0, index)).status,
      }))
      .filter(({ status }) => status !== 'valid');

    expect(invalidNames).toEqual([]);
  });

  it('repeats no name or alias within an exercise', () => {
    expect(
      entries.flatMap(({ name, aliases }) =>
        findDuplicates([name, ...aliases]),
      ),
    ).toEqual([]);
  });

  it('leaves "Wall sit" available as a custom name', () => {
    expect(validateCustomName('Wall sit', entries).status).toBe('valid');
  });

  it.each([
    [3, 5, 'steps'],
    [2, 3, 'keyPoints'],
  ])('has %i to %i %s per exercise', (minimum, maximum, field) => {
    const invalidEntries = entries.filter(
      entry => entry[field].length < minimum || entry[field].length > maximum,
    );

    expect(invalidEntries).toEqual([]);
  });

  it('gives no two exercises the same steps', () => {
    expect(
      findDuplicates(entries.map(({ steps }) => steps.join('\n'))),
    ).toEqual([]);
  });

  it('has no empty or untrimmed string', () => {
    const strings = [
      ...entries.flatMap(({ name, aliases, steps, keyPoints }) => [
        name,
        ...aliases,
        ...steps,
        ...keyPoints,
      ]),
      ...Object.values(muscleNames),
      ...Object.values(equipmentNames),
    ];

    expect(strings.filter(text => text === '' || text !== text.trim())).toEqual(
      [],
    );
  });

  it('lists each exercise first in a search for its name', () => {
    const searchIndex = createSearchIndex(entries);
    const names = entries.map(({ name }) => name);

    expect(
      names.map(name => searchExercises(searchIndex, name)[0]?.name),
    ).toEqual(names);
  });
});

it.each(LANGUAGES.filter(language => language !== 'en'))(
  'has the English line counts in every %s how-to',
  language => {
    expect(countHowToLines(language)).toEqual(countHowToLines('en'));
  },
);

it('has a kana reading for every Japanese name with kanji', () => {
  const idsWithoutReading = BUILT_IN_EXERCISES.map(({ id }) => id).filter(
    id => {
      const name = getBuiltInName(id, 'ja');
      const readingPattern = new RegExp(
        `^${name.replace(/[\u4e00-\u9fff]+/g, '[ぁ-ゖ]+')}$`,
      );
      return ![name, ...getSearchAliases(id, 'ja')].some(text =>
        readingPattern.test(text),
      );
    },
  );

  expect(idsWithoutReading).toEqual([]);
});
