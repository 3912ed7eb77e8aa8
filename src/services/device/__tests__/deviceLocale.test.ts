import { getCountry } from 'react-native-localize';
import { createDeviceLocale } from '../deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getLocales: () => [{ languageTag: 'en-US' }, { languageTag: 'ko-KR' }],
}));

it('lists the language tags in order of preference', () => {
  expect(createDeviceLocale().getLanguageTags()).toEqual(['en-US', 'ko-KR']);
});

it.each([
  ['US', 0],
  ['KR', 0],
  ['MX', 0],
  ['FR', 1],
  ['ES', 1],
  ['EG', 6],
])('starts the week in region %s on weekday %i', (region, expectedWeekday) => {
  getCountry.mockReturnValue(region);

  expect(createDeviceLocale().getFirstWeekday()).toBe(expectedWeekday);
});
