import { LANGUAGES } from '../../../domain/language';
import { BUILT_IN_EXERCISES } from '../builtInExercises';
import { getHowTo } from '../exerciseText';

function listHowToLines(language) {
  return BUILT_IN_EXERCISES.flatMap(({ id }) => {
    const { steps, keyPoints } = getHowTo(id, language);
    return [...steps, ...keyPoints];
  });
}

it.each(LANGUAGES.filter(language => language !== 'en'))(
  'has no step or key point in %s that equals an English one',
  language => {
    const englishLines = new Set(listHowToLines('en'));

    expect(
      listHowToLines(language).filter(line => englishLines.has(line)),
    ).toEqual([]);
  },
);
