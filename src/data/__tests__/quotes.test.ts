import { LANGUAGES } from '../../domain/language';
import { parseLocalDate } from '../../domain/localDate';
import { resources } from '../../i18n/resources';
import { getDailyQuoteIndex, getQuoteId, QUOTE_IDS } from '../quotes';

describe('quotes', () => {
  it('has an id for every line', () => {
    expect(Object.keys(resources.en.translation.quotes.lines)).toEqual(
      QUOTE_IDS,
    );
  });

  it.each(LANGUAGES)('has 40 distinct lines in %s', language => {
    expect(
      new Set(Object.values(resources[language].translation.quotes.lines)).size,
    ).toBe(40);
  });

  it.each([
    ['2027-03-01', 'zeroToOne'],
    ['2027-03-02', 'seeYouTomorrow'],
    ['2027-03-03', 'smallSets'],
  ])('starts %s with %s', (date, expectedId) => {
    expect(getQuoteId(getDailyQuoteIndex(parseLocalDate(date)))).toBe(
      expectedId,
    );
  });

  it('wraps an index past the last quote', () => {
    expect(getQuoteId(41)).toBe('startWithOne');
  });
});
