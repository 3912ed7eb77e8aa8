import { findBestLanguage } from '../language';

it.each([
  [['ko-KR'], 'ko'],
  [['de-DE', 'fr-CA'], 'fr'],
  [['de-DE'], 'en'],
  [[], 'en'],
])('chooses from %j the language %s', (languageTags, expectedLanguage) => {
  expect(findBestLanguage(languageTags)).toBe(expectedLanguage);
});
