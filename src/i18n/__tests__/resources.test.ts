import { LANGUAGES } from '../../domain/language';
import { resources } from '../resources';

const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;
const PLURAL_FORMS = {
  en: ['one', 'other'],
  ko: ['other'],
  ja: ['other'],
  fr: ['one', 'many', 'other'],
  es: ['one', 'many', 'other'],
};

function flattenStrings(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattenStrings(child, [...path, key]),
      );
}

function getStrings(language) {
  return Object.fromEntries(flattenStrings(resources[language].translation));
}

function listPlaceholders(text = '') {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(match => match[1]);
  return [...new Set(names)].sort();
}

const englishStrings = getStrings('en');

describe.each(LANGUAGES)('%s strings', language => {
  const strings = getStrings(language);
  const keys = Object.keys(strings);
  const expectedKeys = new Set(
    Object.keys(englishStrings).flatMap(key =>
      PLURAL_FORMS[language].map(form =>
        key.replace(PLURAL_SUFFIX, `_${form}`),
      ),
    ),
  );

  it('miss no key or plural form', () => {
    expect([...expectedKeys].filter(key => !(key in strings))).toEqual([]);
  });

  it('have no extra key or plural form', () => {
    expect(keys.filter(key => !expectedKeys.has(key))).toEqual([]);
  });

  it('use the placeholders of the English strings', () => {
    const mismatchedKeys = keys.filter(key => {
      const englishText =
        englishStrings[key] ??
        englishStrings[key.replace(PLURAL_SUFFIX, '_other')];
      return (
        listPlaceholders(strings[key]).join() !==
        listPlaceholders(englishText).join()
      );
    });
    expect(mismatchedKeys).toEqual([]);
  });

  it('are never blank', () => {
    expect(keys.filter(key => strings[key].trim() === '')).toEqual([]);
  });
});
